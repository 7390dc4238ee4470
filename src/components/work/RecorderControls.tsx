import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '../../domain/durations';
import { useStore } from '../../hooks/useStore';
import type { TakeRecorder } from '../../hooks/useTakeRecorder';
import { formatDuration } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { colors, space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { LevelMeter } from './LevelMeter';
import { RecordPreview } from './RecordPreview';
import { SubmitButton } from './SubmitButton';
import type { TaskViewProps } from './taskViewProps';

const LIMIT_WARNING_MS = 20 * SECOND_MS;

interface RecorderControlsProps extends Omit<TaskViewProps, 'now'> {
  recorder: TakeRecorder;
}

function ActiveRecording({ recorder, name }: { recorder: TakeRecorder; name: string }) {
  const { t } = useTranslation();
  const { meterStore, maxDurationMs } = recorder;
  const { durationMs } = useStore(meterStore);
  const isNearLimit = maxDurationMs - durationMs <= LIMIT_WARNING_MS;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <View style={styles.progress}>
        <View style={styles.timer}>
          <Text variant="caption" secondary numberOfLines={1}>
            {t('work.recorder.recording', { name })}
          </Text>
          <Text role="timer" bold color={isNearLimit ? colors.danger : undefined} style={styles.digits}>
            {`${formatDuration(durationMs)} / ${formatDuration(maxDurationMs)}`}
          </Text>
        </View>
        <View style={layout.fill}>
          <LevelMeter meterStore={meterStore} />
        </View>
      </View>
      <Button
        size="large"
        variant="danger"
        icon="square"
        label={t('work.recorder.stop')}
        loading={recorder.phase === 'saving'}
        onPress={recorder.stopRecording}
      />
    </>
  );
}

/** The footer of a spoken task: record, stop, then play back and re-record or submit. */
export function RecorderControls({ assignment, work, recorder }: RecorderControlsProps) {
  const { t } = useTranslation();
  const { phase, outcome, startRecording } = recorder;
  const { name } = assignment.student;
  if (phase === 'recording' || phase === 'saving') return <ActiveRecording recorder={recorder} name={name} />;

  return (
    <>
      {outcome && (
        <Notice
          tone={outcome === 'limit' ? 'info' : 'warning'}
          message={t(`work.recorder.outcomes.${outcome}`)}
        />
      )}
      {work.local && phase === 'idle' ? (
        <>
          <RecordPreview record={work.local.record} />
          <View style={layout.wrap}>
            <Button
              size="large"
              variant="secondary"
              label={t('work.recorder.redo')}
              onPress={startRecording}
              style={styles.redo}
            />
            <SubmitButton assignment={assignment} work={work} style={styles.submit} />
          </View>
        </>
      ) : (
        <>
          <Text variant="small" secondary centered>
            {t('work.recorder.prompt', { name, count: recorder.maxDurationMs / MINUTE_MS })}
          </Text>
          <Button
            size="large"
            icon="mic"
            label={t('work.recorder.start')}
            loading={phase === 'starting'}
            onPress={startRecording}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  timer: { maxWidth: '55%' },
  digits: { fontVariant: ['tabular-nums'] },
  redo: { flexGrow: 1 },
  submit: { flexGrow: 4, maxWidth: '100%' },
});
