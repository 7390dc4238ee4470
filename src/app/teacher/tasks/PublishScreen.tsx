import { useTranslation } from 'react-i18next';

import { PublishForm } from '../../../components/publish/PublishForm';
import { EmptyState } from '../../../components/ui/EmptyState';
import { LiveContent } from '../../../components/ui/LiveContent';
import { Screen } from '../../../components/ui/Screen';
import { getOriginKey, type DraftOrigin } from '../../../domain/publish/savedDrafts';
import { usePublishSetup } from '../../../hooks/usePublishSetup';
import { getLiveData } from '../../../services/live';
import type { PublishParams, ScreenProps } from '../../navigation/routes';

function getDraftOrigin(params: PublishParams = {}): DraftOrigin {
  if (params.libraryItemId) return { kind: 'library', itemId: params.libraryItemId };
  if (params.copyTaskId) return { kind: 'copy', taskId: params.copyTaskId };
  if (params.correctTaskId) return { kind: 'correction', taskId: params.correctTaskId };
  if (!params.followUpTaskId) return { kind: 'blank' };
  const characterIndexes = params.characterIndexes?.match(/\d+/g)?.map(Number) ?? [];
  return { kind: 'followUp', taskId: params.followUpTaskId, characterIndexes };
}

export function PublishScreen({ navigation, route }: ScreenProps<'Publish'>) {
  const { t } = useTranslation();
  const origin = getDraftOrigin(route.params);
  const liveSetup = usePublishSetup(origin, route.params?.classId);
  const setup = getLiveData(liveSetup);
  const title = t(origin.kind === 'correction' ? 'publish.correctionTitle' : 'publish.title');

  if (setup && setup.classes.length > 0)
    return <PublishForm key={getOriginKey(origin)} title={title} setup={setup} />;
  return (
    <Screen title={title}>
      <LiveContent live={liveSetup}>
        {() => (
          <EmptyState
            drawing="classes"
            title={t('publish.noClasses.title')}
            message={t('publish.noClasses.message')}
            action={{
              label: t('publish.noClasses.action'),
              icon: 'plus',
              onPress: () => navigation.navigate('CreateClass'),
            }}
          />
        )}
      </LiveContent>
    </Screen>
  );
}
