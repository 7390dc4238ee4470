import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Task } from '../../domain/entities';
import type { LocalWorkStatus } from '../../domain/workStatus';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSnackbarAction } from '../../hooks/useSnackbarAction';
import { useStore } from '../../hooks/useStore';
import type { SubmissionRecord } from '../../services/queue/schema';
import { syncQueue, syncStatusStore } from '../../services/queue/sync';
import { restoreDraft } from '../../services/workService';
import { space, tones } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { RecordPreview } from './RecordPreview';
import { formatRefusal, getStatusAppearance } from './statusAppearance';
import { useDiscardRecord } from './useDiscardRecord';

interface LocalWorkCardProps {
  record: SubmissionRecord;
  status: LocalWorkStatus;
  /** The task, if it accepts another attempt. */
  openTask?: Task;
}

function useStatusMessage(record: SubmissionRecord, status: LocalWorkStatus): string {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const failureCode = useStore(syncStatusStore).failureCodes[record.id];
  if (status.kind === 'refused') return formatRefusal(status.code);
  if (status.kind === 'draft') return t('work.queue.draftMessage');
  if (!isOnline) return t('work.queue.savedMessage');
  if (status.kind === 'uploading' || !failureCode) return t('work.queue.uploadingMessage');
  return t(failureCode === 'provider-missing' ? 'errors.provider-missing' : 'work.queue.retryingMessage');
}

/** An attempt that exists only on this phone and cannot be edited: its state, its content and what to do next. */
export function LocalWorkCard({ record, status, openTask }: LocalWorkCardProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const message = useStatusMessage(record, status);
  const discard = useDiscardRecord(record);
  const restore = useSnackbarAction(restoreDraft);

  const { labelKey, icon, tone } = getStatusAppearance(status);
  const canRedo = status.kind === 'refused' && openTask !== undefined;
  return (
    <Card>
      <View role="status" aria-live="polite" style={styles.summary}>
        <IconTile icon={icon} tint={tones[tone]} size={64} />
        <Text role="heading" variant="title" centered>
          {t(labelKey)}
        </Text>
        <Text secondary centered>
          {message}
        </Text>
      </View>
      {status.kind === 'uploading' ? (
        <Spinner label={t(labelKey)} />
      ) : (
        <>
          <RecordPreview record={record} />
          {status.kind === 'saved' && isOnline && (
            <Button
              variant="secondary"
              icon="refresh-cw"
              label={t('work.queue.sendNow')}
              onPress={syncQueue}
            />
          )}
          {canRedo ? (
            <Button label={t('work.queue.redo')} onPress={discard.run} />
          ) : (
            <Button variant="dangerText" size="small" label={t('work.queue.discard')} onPress={discard.run} />
          )}
          {canRedo && status.code === 'task-revised' && (
            <Button
              variant="text"
              size="small"
              label={t('work.queue.keep')}
              onPress={() => restore.run(record, openTask)}
            />
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: space.sm, paddingTop: space.sm },
});
