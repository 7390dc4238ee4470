import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { ClassBanner } from '../../../components/classes/ClassBanner';
import { InviteCodeText } from '../../../components/classes/InviteCodeText';
import { Badge } from '../../../components/ui/Badge';
import { BrandMark } from '../../../components/ui/BrandMark';
import { Card } from '../../../components/ui/Card';
import { LiveContent } from '../../../components/ui/LiveContent';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { listActiveStudents } from '../../../domain/roster';
import { useClassStudents } from '../../../hooks/useClasses';
import { useInvite } from '../../../hooks/useInvite';
import { combineLive } from '../../../services/live';
import { layout } from '../../../theme/layout';
import { classTints, colors, space } from '../../../theme/tokens';
import type { ScreenProps } from '../../navigation/routes';

const MAX_QR_SIZE = 260;
const QR_WIDTH_RATIO = 0.6;

export function InviteCardScreen({ route }: ScreenProps<'InviteCard'>) {
  const { t } = useTranslation();
  const { classId } = route.params;
  const qrSize = Math.min(MAX_QR_SIZE, useWindowDimensions().width * QR_WIDTH_RATIO);
  const live = combineLive({ invite: useInvite(classId), students: useClassStudents(classId) });
  useKeepAwake('invite-card', { suppressDeactivateWarnings: true });

  return (
    <Screen title={t('classes.card.title')}>
      <LiveContent live={live}>
        {({ invite: { schoolClass, schoolName, teacherName, url }, students }) => (
          <>
            {!schoolClass.inviteActive && (
              <Notice
                tone="warning"
                icon="lock"
                title={t('classes.invite.closed')}
                message={t('classes.invite.closedMessage')}
              />
            )}
            <ClassBanner
              schoolName={schoolName}
              className={schoolClass.name}
              color={schoolClass.color}
              caption={t('join.teacher', { name: teacherName })}
            >
              <Card style={styles.qrCard}>
                <View
                  accessible
                  role="img"
                  aria-label={t('classes.card.qrLabel', { className: schoolClass.name })}
                >
                  <QRCode value={url} size={qrSize} color={colors.text} backgroundColor={colors.card} />
                </View>
                <Text bold centered>
                  {t('classes.card.scan')}
                </Text>
                <View style={layout.centered}>
                  <Text variant="small" secondary centered>
                    {t('classes.card.orType')}
                  </Text>
                  <InviteCodeText
                    code={schoolClass.inviteCode}
                    color={classTints[schoolClass.color].foreground}
                  />
                </View>
              </Card>
              <View style={layout.wrap}>
                <BrandMark size={28} />
                <Text bold style={styles.appName}>
                  {t('common.appName')}
                </Text>
                <Badge
                  icon="users"
                  tint={classTints[schoolClass.color]}
                  label={t('classes.card.joinedCount', { count: listActiveStudents(students).length })}
                />
              </View>
            </ClassBanner>
            <Text variant="small" secondary centered>
              {t('classes.card.hint')}
            </Text>
          </>
        )}
      </LiveContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  qrCard: { alignItems: 'center', gap: space.lg, marginVertical: space.lg, paddingTop: space.xxl },
  appName: { flexGrow: 1 },
});
