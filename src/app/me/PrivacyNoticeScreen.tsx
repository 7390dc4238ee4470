import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { CONSENT_VERSION } from '../../domain/entities';
import { layout } from '../../theme/layout';
import { colors } from '../../theme/tokens';

const SECTIONS = [
  { key: 'stored', icon: 'database' },
  { key: 'teacher', icon: 'eye' },
  { key: 'families', icon: 'users' },
  { key: 'scoring', icon: 'cpu' },
  { key: 'deletion', icon: 'trash-2' },
] as const;

export function PrivacyNoticeScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('me.privacy.title')} subtitle={t('me.privacy.version', { version: CONSENT_VERSION })}>
      <Notice tone="success" icon="shield" message={t('me.privacy.summary')} />
      {SECTIONS.map(({ key, icon }) => (
        <Card key={key}>
          <View style={layout.row}>
            <IconTile icon={icon} size={32} />
            <Text role="heading" bold style={layout.fill}>
              {t(`me.privacy.sections.${key}.title`)}
            </Text>
          </View>
          {t(`me.privacy.sections.${key}.body`)
            .split('\n')
            .map((paragraph) => (
              <Text key={paragraph} variant="small" color={colors.textOnTint}>
                {paragraph}
              </Text>
            ))}
        </Card>
      ))}
    </Screen>
  );
}
