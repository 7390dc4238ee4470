import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { HandwritingEvidence, Report } from '../../domain/entities';
import {
  groupCharacterResults,
  listCharacterResults,
  type CharacterGroupName,
} from '../../domain/handwritingResults';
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
  const groups = groupCharacterResults(results);
  const renderGroup = (name: CharacterGroupName) => (
    <ComparisonGroup
      key={name}
      name={name}
      results={groups[name]}
      outlines={outlines}
      onSelect={setSelectedIndex}
    />
  );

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
        {(['best', 'practice', 'illegible'] as const).map(renderGroup)}
        {showsOthers && renderGroup('others')}
        {!showsOthers && groups.others.length > 0 && (
          <Button
            variant="secondary"
            size="small"
            label={t('handwriting.report.showOthers', { count: groups.others.length })}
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
