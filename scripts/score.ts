import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Scorer, ScoringRequest } from '../functions/src/ports/Scorer';
import { createModelScorer } from '../functions/src/scoring/createModelScorer';
import { HOUR_MS, MINUTE_MS } from '../src/domain/durations';
import type { Evidence } from '../src/domain/entities';
import { assessEvidence, type Assessment } from '../src/domain/scoring/assessment';
import { toDateKey } from '../src/domain/time';
import { loadCase } from './scoring/cases';

/** A case has no reading log, so a retelling is assessed as a one-day task whose day was met. */
const ONE_DAY_TASK = {
  type: 'book_reading',
  startsAt: 0,
  deadline: HOUR_MS,
  endedAt: null,
  dailyMinutes: 1,
} as const;
const COMPLETE_LOG = [{ date: toDateKey(ONE_DAY_TASK.startsAt), minutes: ONE_DAY_TASK.dailyMinutes }];

function assessCase(request: ScoringRequest, evidence: Evidence): Assessment {
  const task = request.type === 'book_reading' ? ONE_DAY_TASK : request;
  return assessEvidence({ task, evidence, logEntries: COMPLETE_LOG, previousReport: null });
}

async function scoreCase(scorer: Scorer, entry: unknown, directory: string) {
  const { id, request } = await loadCase(entry, directory);
  const startTime = performance.now();
  const analysis = await scorer.analyze(request, AbortSignal.timeout(MINUTE_MS));
  const ms = Math.round(performance.now() - startTime);
  if (analysis.status === 'unscorable') {
    console.error(`Case "${id}" goes to the teacher: ${analysis.reason}`);
    return { id, aiScore: null, subScores: null, errors: [], ms };
  }
  const { aiScore, subScores, errors } = assessCase(request, analysis.evidence);
  return { id, aiScore, subScores, errors, ms };
}

function reportFailure(subject: string, error: unknown): void {
  console.error(`${subject}: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const [casesArgument] = process.argv.slice(2);
  if (!casesArgument) throw new Error('Usage: npm run -s score -- CASES.json');
  // npm runs a script in the project's root and sets INIT_CWD to the directory where the command was typed.
  const casesPath = path.resolve(process.env.INIT_CWD ?? '.', casesArgument);
  const entries: unknown = JSON.parse(await readFile(casesPath, 'utf8'));
  if (!Array.isArray(entries)) throw new Error(`${casesPath} must hold a JSON array of cases`);

  const scorer = createModelScorer({ workerPath: require.resolve('../functions/src/scoring/worker.ts') });
  for (const [index, entry] of entries.entries()) {
    try {
      console.log(JSON.stringify(await scoreCase(scorer, entry, path.dirname(casesPath))));
    } catch (error) {
      reportFailure(`Case at index ${index} (id ${JSON.stringify(entry?.id)})`, error);
    }
  }
  await scorer.close();
}

main().catch((error: unknown) => reportFailure('score', error));
