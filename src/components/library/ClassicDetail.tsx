import type { Classic } from '../../domain/entities';
import { getLowestGrade } from '../../domain/library/grades';
import { Notice } from '../ui/Notice';
import { ItemBadges } from './ItemBadges';
import { ReadingPage } from './ReadingPage';
import { ReadingTime } from './ReadingTime';

export function ClassicDetail({ classic }: { classic: Classic }) {
  const grade = getLowestGrade(classic);
  return (
    <>
      <ItemBadges item={classic} />
      <ReadingPage passage={classic} grade={grade} />
      <ReadingTime text={classic.text} grade={grade} />
      {classic.note !== null && <Notice tone="neutral" message={classic.note} />}
    </>
  );
}
