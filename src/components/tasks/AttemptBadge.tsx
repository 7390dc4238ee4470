import { getAttemptState, type Attempt } from '../../domain/statistics/studentWork';
import { ScoreBadge } from '../ui/ScoreBadge';
import { WorkStateBadge } from './WorkStateBadge';

/** Shows the attempt's score, or why it has none. */
export function AttemptBadge({ attempt }: { attempt: Attempt }) {
  const score = attempt.report?.finalScore ?? null;
  return score === null ? <WorkStateBadge state={getAttemptState(attempt)} /> : <ScoreBadge score={score} />;
}
