import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import NavigationBar from '../../components/NavigationBar';
import { Icon, IconButton, Text, Touchable } from '../../components/ui';
import { formatJobStatus } from '../../domain/jobText';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useCurrentUser } from '../../hooks/useSession';
import { useTheme } from '../../hooks/useTheme';
import { sizes, spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';

function JobStatusBanner({ job }) {
  const navigation = useNavigation();
  const { colors } = useTheme();

  function openJobDetail() {
    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute.name === 'JobDetail' && previousRoute.params.jobId === job.id) navigation.goBack();
    else navigation.navigate('JobDetail', { jobId: job.id });
  }

  return (
    <Touchable onPress={openJobDetail} style={[styles.banner, { backgroundColor: colors.infoBackground }]}>
      <Icon name="cube" size={18} color="info" />
      <Text variant="smallStrong" color="info" aria-live="polite" style={styles.bannerText}>
        {joinDetails(job.ref, formatJobStatus(job))}
      </Text>
      <Icon name="chevron-forward" size={18} color="info" />
    </Touchable>
  );
}

export default function ChatHeader({ job }) {
  const { t } = useTranslation();
  const { callPhone } = useExternalApps();
  const { role } = useCurrentUser();
  const { driverName, transporterName } = job;
  const { name, phone } =
    role === 'driver'
      ? { name: transporterName, phone: job.transporterPhone }
      : { name: driverName, phone: job.driverPhone };

  const callButton = phone && (
    <IconButton
      icon="call-outline"
      tone="info"
      label={t('common.callName', { name })}
      onPress={() => callPhone(phone)}
    />
  );

  return (
    <NavigationBar
      title={t('chat.title')}
      subtitle={t(`chat.participants.${role}`, { driverName, transporterName })}
      actions={callButton}
    >
      <JobStatusBanner job={job} />
    </NavigationBar>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  bannerText: { flex: 1 },
});
