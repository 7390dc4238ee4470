import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Player } from '../../device/player';
import { findSpokenIndex, getCharacterSpan } from '../../domain/audioSpans';
import type { ReadAloudTask } from '../../domain/entities';
import type { Attempt } from '../../domain/statistics/studentWork';
import { StoredRecording } from '../audio/StoredRecording';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { MarkedText } from './MarkedText';
import { PracticeLinesCard } from './PracticeLinesCard';

export interface ReadingReportProps {
  attempt: Attempt;
  /** Supplies the text while the attempt has no report. */
  task: ReadAloudTask | null;
  showsPinyinInitially?: boolean;
  /** The character whose verdict the teacher is editing. Without it, the family's practice lines are shown. */
  selection?: { index: number | null; onSelect: (index: number) => void };
}

export function ReadingReport({
  attempt: { submission, report },
  task,
  showsPinyinInitially = false,
  selection,
}: ReadingReportProps) {
  const { t } = useTranslation();
  const [pinyinChoice, setPinyinChoice] = useState<boolean | null>(null);
  const showsPinyin = pinyinChoice ?? showsPinyinInitially;
  const passage = report ?? task;
  const evidence = report?.evidence?.type === 'read_aloud' ? report.evidence : null;

  function playCharacter(player: Player, index: number) {
    selection?.onSelect(index);
    if (evidence && player.isLoaded) void player.playSpan(getCharacterSpan(evidence, index));
  }

  const pinyinToggle = passage && (
    <Chip
      role="checkbox"
      label={t('common.pinyin')}
      selected={showsPinyin}
      onPress={() => setPinyinChoice(!showsPinyin)}
    />
  );

  return (
    <StoredRecording mediaKey={submission.mediaKeys[0] ?? null} durationMs={evidence?.durationMs}>
      {(player, controls) => (
        <>
          <Card testID="reading-report" title={t('reports.reading.title')} action={pinyinToggle}>
            {controls}
            {passage && (
              <MarkedText
                text={passage.text}
                pinyin={showsPinyin ? passage.pinyin : null}
                report={report}
                activeIndex={
                  evidence && player.isPlaying
                    ? findSpokenIndex(evidence, player.positionMs)
                    : (selection?.index ?? null)
                }
                followsActiveIndex={player.isPlaying && !player.isPlayingSpan}
                onPressCharacter={evidence ? (index) => playCharacter(player, index) : undefined}
              />
            )}
            {evidence && (
              <Text variant="caption" secondary centered>
                {t(selection ? 'reports.reading.hintForTeacher' : 'reports.reading.hintForFamily')}
              </Text>
            )}
          </Card>
          {report && evidence && !selection && (
            <PracticeLinesCard
              report={report}
              evidence={evidence}
              canPlay={player.isLoaded}
              onPlay={player.playSpan}
            />
          )}
        </>
      )}
    </StoredRecording>
  );
}
