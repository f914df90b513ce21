import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DiscardSheet from '../../../components/forms/DiscardSheet';
import OfflineNotice from '../../../components/forms/OfflineNotice';
import { Button, Column, ErrorNotice, Notice, ProgressBar, Text } from '../../../components/ui';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFeedback } from '../../../hooks/useFeedback';
import { joinDetails } from '../../../utils/text';
import SmsCheckbox from '../SmsCheckbox';

/**
 * Sends `buildInvitations()` once every new transporter is confirmed, and then closes the screen. `mutation` comes from
 * useInviteDrivers.
 */
export default function InviteDriversFooter({
  mutation,
  driverCount,
  unconfirmedCount,
  hasChoices,
  buildInvitations,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const [isSmsRequested, setIsSmsRequested] = useState(true);
  const { mutate: inviteDrivers, isPending, error, sentCount } = mutation;
  const discardGuard = useDiscardGuard(hasChoices, { isSaving: isPending, saveError: error });
  const progressText = t('driverImport.progress', { sentCount, totalCount: driverCount });

  function handleInvited(count) {
    const skippedCount = driverCount - count;
    showSuccess(
      joinDetails(
        t('driverImport.saved', { count }),
        skippedCount > 0 && t('driverImport.skipped', { skippedCount }),
      ),
    );
    discardGuard.allowExit();
    navigation.goBack();
  }

  return (
    <>
      {error ? <ErrorNotice error={error} /> : <OfflineNotice />}
      {(isPending || sentCount > 0) && (
        <Column gap="xs">
          <Text variant="small" color="textMuted">
            {progressText}
          </Text>
          <ProgressBar label={progressText} fraction={sentCount / driverCount} />
        </Column>
      )}
      {unconfirmedCount > 0 && (
        <Notice
          tone="warning"
          text={t('driverImport.transporters.unconfirmed', { count: unconfirmedCount })}
        />
      )}
      {unconfirmedCount === 0 && !isPending && (
        <SmsCheckbox isChecked={isSmsRequested} onChange={setIsSmsRequested} />
      )}
      <Button
        icon="person-add"
        label={t('driverImport.submit', { count: driverCount })}
        isDisabled={unconfirmedCount > 0}
        isLoading={isPending}
        onPress={() =>
          inviteDrivers({ invitations: buildInvitations(), isSmsRequested }, { onSuccess: handleInvited })
        }
      />
      <DiscardSheet guard={discardGuard} />
    </>
  );
}
