import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import NavigationBar from '../../components/NavigationBar';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { Button, Column, Text } from '../../components/ui';
import { useIsShortWindow } from '../../components/ui/useIsShortWindow';
import { canPromptForLocation, SHARING_APPEARANCES } from '../../domain/locationSharing';
import { useFeedback } from '../../hooks/useFeedback';
import { useCurrentUser } from '../../hooks/useSession';
import { useLocationAccess, useRequestLocationAccess, useSharingStatus } from '../../hooks/useTracking';
import { useIsSendingAfterJob } from '../../hooks/useUnsentWork';
import RoadIllustration from './RoadIllustration';
import SettingsSteps from './SettingsSteps';
import SharingFacts from './SharingFacts';

function isAccessIncomplete(access) {
  return access !== null && access !== 'granted';
}

/** The illustration's `icon` and `tone`, and the key of the title and message. */
function describeState(access, status, isSendingAfterJob) {
  if (isSendingAfterJob && !isAccessIncomplete(access)) {
    return { icon: 'cloud-upload-outline', tone: 'info', textKey: 'tracking.status.sending' };
  }
  if (!isAccessIncomplete(access)) {
    return { ...SHARING_APPEARANCES[status], textKey: `tracking.status.${status}` };
  }
  if (canPromptForLocation(access)) {
    return { icon: 'location', tone: 'info', textKey: 'tracking.access.prompt' };
  }
  return {
    ...SHARING_APPEARANCES[access === 'approximate' ? 'approximate' : 'paused'],
    textKey: `tracking.access.${access}`,
  };
}

function useCloseOnceGranted(navigation, access) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const previousAccess = useRef(access);

  useEffect(() => {
    if (access === 'granted' && isAccessIncomplete(previousAccess.current)) {
      showSuccess(t('tracking.access.granted'));
      navigation.goBack();
    }
    previousAccess.current = access;
  }, [access, navigation, showSuccess, t]);
}

/** Explains location sharing before the system prompt, leads through the settings after a refusal, or reports the state. */
export default function LocationAccessScreen({ navigation }) {
  const { t } = useTranslation();
  const { transporterName } = useCurrentUser();
  const access = useLocationAccess();
  const { icon, tone, textKey } = describeState(access, useSharingStatus(), useIsSendingAfterJob());
  const { mutate: requestAccess, isPending } = useRequestLocationAccess();
  const isShortWindow = useIsShortWindow();
  const needsSettings = isAccessIncomplete(access) && !canPromptForLocation(access);
  useCloseOnceGranted(navigation, access);

  const footer = isAccessIncomplete(access) && (
    <>
      <Button
        icon={needsSettings ? 'settings-outline' : 'location'}
        label={t(needsSettings ? 'common.openSettings' : 'tracking.access.continue')}
        isLoading={isPending}
        onPress={() => requestAccess()}
      />
      <Button variant="quiet" size="medium" label={t('common.notNow')} onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <Screen header={<NavigationBar title={t('tracking.title')} />} banners={null} footer={footer}>
      <ScrollBody>
        {!isShortWindow && <RoadIllustration icon={icon} tone={tone} />}
        <Column gap="xs">
          <Text role="heading" variant="heading">
            {t(`${textKey}.title`)}
          </Text>
          <Text color="textMuted">{t(`${textKey}.message`, { transporterName })}</Text>
        </Column>
        {needsSettings ? <SettingsSteps access={access} /> : <SharingFacts />}
      </ScrollBody>
    </Screen>
  );
}
