import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { HandwritingEvidence, Report } from '../../domain/entities';
import { groupCharacterResults, listCharacterResults } from '../../domain/handwritingResults';
import { useStrokeOutlines } from '../../hooks/useStrokeOutlines';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { CharacterComparison } from './CharacterComparison';
import { CharacterSheet } from './CharacterSheet';
import { ComparisonGroup } from './ComparisonGroup';
import { SubmittedPhotos } from './SubmittedPhotos';

interface HandwritingReportProps {
  report: Report;
  mediaKeys: readonly string[];
}

function AnalyzedReport({
  report,
  mediaKeys,
  evidence,
}: HandwritingReportProps & { evidence: HandwritingEvidence }) {
  const { t } = useTranslation();
  const outlines = useStrokeOutlines(report.text);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [showsOthers, setShowsOthers] = useState(false);
  const results = listCharacterResults(report, mediaKeys);
  const { best, practice, illegible, others } = groupCharacterResults(results);
  const groupProps = { outlines, onSelect: setSelectedIndex };

  return (
    <>
      {evidence.looksPrinted && (
        <Notice
          tone="warning"
          icon="printer"
          title={t('handwriting.report.printedTitle')}
          message={t('handwriting.report.printedMessage')}
        />
      )}
      <SubmittedPhotos
        mediaKeys={mediaKeys}
        geometries={evidence.photos}
        marks={results.flatMap(({ written }) => written ?? [])}
      />
      <Card title={t('handwriting.report.comparison')}>
        <ComparisonGroup
          {...groupProps}
          results={best}
          title={t('handwriting.report.best')}
          tone="success"
          icon="star"
        />
        <ComparisonGroup
          {...groupProps}
          results={practice}
          title={t('handwriting.report.practice')}
          tone="warning"
          icon="edit-3"
        />
        <ComparisonGroup
          {...groupProps}
          results={illegible}
          title={t('handwriting.report.illegibleTitle')}
          message={t('handwriting.report.illegibleMessage')}
          tone="danger"
          icon="help-circle"
        />
        {showsOthers && (
          <ComparisonGroup
            {...groupProps}
            results={others}
            title={t('handwriting.report.others')}
            tone="neutral"
            icon="grid"
          />
        )}
        {!showsOthers && others.length > 0 && (
          <Button
            variant="secondary"
            size="small"
            label={t('handwriting.report.showOthers', { count: others.length })}
            onPress={() => setShowsOthers(true)}
          />
        )}
      </Card>
      <CharacterSheet characters={results} selectedIndex={selectedIndex} onSelect={setSelectedIndex}>
        {(result) => <CharacterComparison result={result} outline={outlines[result.char]} />}
      </CharacterSheet>
    </>
  );
}

/** The handwriting part of a report. Work that no model scored shows its photos alone. */
export function HandwritingReport({ report, mediaKeys }: HandwritingReportProps) {
  if (report.evidence?.type !== 'handwriting') return <SubmittedPhotos mediaKeys={mediaKeys} />;
  return <AnalyzedReport key={report.id} report={report} mediaKeys={mediaKeys} evidence={report.evidence} />;
}
