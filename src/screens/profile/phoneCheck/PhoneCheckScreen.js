import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import NavigationBar from '../../../components/NavigationBar';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { Button, Icon, IconTile, ItemRow, Notice, RowGroup, RowGroupSkeleton } from '../../../components/ui';
import { useExternalApps } from '../../../hooks/useExternalApps';
import { useIsDriver } from '../../../hooks/useSession';
import AdviceCard from './AdviceCard';
import CheckSummary from './CheckSummary';
import { useOpenBatterySettings, usePhoneCheck, useSendReport } from './usePhoneCheck';

function BatteryAdvice() {
  const { t } = useTranslation();
  const openBatterySettings = useOpenBatterySettings();
  return (
    <AdviceCard
      icon="battery-half-outline"
      title={t('phoneCheck.battery.title')}
      text={t('phoneCheck.battery.text')}
      action={{
        icon: 'settings-outline',
        label: t('phoneCheck.battery.action'),
        onPress: openBatterySettings,
      }}
    />
  );
}

function CheckResults({ checks, runChecks, isChecking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSettings } = useExternalApps();
  const failedChecks = checks.filter((check) => !check.hasPassed);
  const passedChecks = checks.filter((check) => check.hasPassed);
  const locationAction = { icon: 'location', onPress: () => navigation.navigate('LocationAccess') };
  const actionsByName = {
    location: locationAction,
    precision: locationAction,
    notifications: { icon: 'settings-outline', onPress: openSettings },
    contact: { icon: 'refresh', isLoading: isChecking, onPress: runChecks },
    unsent: { icon: 'list', onPress: () => navigation.navigate('UnsentItems') },
  };

  return (
    <>
      <CheckSummary failedCount={failedChecks.length} />
      {failedChecks.map(({ name, icon, text, actionLabel }) => (
        <AdviceCard
          key={name}
          icon={icon}
          tone="warning"
          title={t(`phoneCheck.${name}.title`)}
          text={text}
          action={actionLabel && { ...actionsByName[name], label: actionLabel }}
        />
      ))}
      {passedChecks.length > 0 && (
        <RowGroup title={t('phoneCheck.passedTitle')}>
          {passedChecks.map(({ name, icon, text }) => (
            <ItemRow
              key={name}
              leading={<IconTile icon={icon} tone="success" />}
              title={t(`phoneCheck.${name}.title`)}
              subtitle={text}
              trailing={<Icon name="checkmark-circle" size={22} color="success" />}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export default function PhoneCheckScreen() {
  const { t } = useTranslation();
  const isDriver = useIsDriver();
  const phoneCheck = usePhoneCheck();
  const { mutate: sendReport, isPending } = useSendReport();

  return (
    <Screen
      header={<NavigationBar title={t('phoneCheck.title')} />}
      banners={null}
      footer={
        <Button
          icon="share-outline"
          label={t('phoneCheck.report.action')}
          isLoading={isPending}
          onPress={() => sendReport()}
        />
      }
    >
      <ScrollBody onRefresh={phoneCheck.runChecks}>
        {phoneCheck.checks ? <CheckResults {...phoneCheck} /> : <RowGroupSkeleton />}
        {isDriver && Platform.OS !== 'ios' && <BatteryAdvice />}
        <Notice icon="lock-closed-outline" text={t('phoneCheck.report.hint')} />
      </ScrollBody>
    </Screen>
  );
}
