import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmActions, ErrorNotice, Notice, Sheet, Text } from '../../../components/ui';
import { useExternalApps } from '../../../hooks/useExternalApps';
import { useFeedback } from '../../../hooks/useFeedback';
import { useTrackingLink, useTrackingLinkRevocation } from './useTrackingLink';

function LinkActions({ job, url, onRevoke }) {
  const { t } = useTranslation();
  const { openUrl, shareText } = useExternalApps();
  const { ref, cargo, offloading } = job;
  const message = t('trackingLink.shareText', { ref, cargo, destination: offloading.name, url });

  return (
    <>
      <Text variant="small" color="info" selectable>
        {url}
      </Text>
      <Button
        icon="share-outline"
        label={t('trackingLink.send')}
        isLoading={!url}
        onPress={() => shareText(message)}
      />
      <Button
        variant="secondary"
        size="medium"
        icon="open-outline"
        label={t('trackingLink.preview')}
        isDisabled={!url}
        onPress={() => openUrl(url)}
      />
      <Button
        variant="dangerLink"
        size="medium"
        label={t('trackingLink.revoke')}
        isDisabled={!url}
        onPress={onRevoke}
      />
    </>
  );
}

function LinkError({ error, onRetry }) {
  const { t } = useTranslation();
  if (error.code === 'tracking_expired') return <Notice tone="warning" text={t('trackingLink.expired')} />;

  return (
    <>
      <ErrorNotice error={error} />
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </>
  );
}

function RevocationActions({ job, onCancel, onRevoked }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { mutate: revokeLink, isPending, error } = useTrackingLinkRevocation(job.id);

  function reportRevocation() {
    showSuccess(t('trackingLink.revoked'));
    onRevoked();
  }

  return (
    <ConfirmActions
      confirmButton={{
        variant: 'danger',
        icon: 'unlink-outline',
        label: t('trackingLink.revoke'),
        isLoading: isPending,
        onPress: () => revokeLink(undefined, { onSuccess: reportRevocation }),
      }}
      cancelLabel={t('trackingLink.keep')}
      error={error}
      onCancel={onCancel}
    />
  );
}

/** Shares, previews or revokes the link to the customer's page of `job`. It is open while it is mounted. */
export default function TrackingLinkSheet({ job, onClose }) {
  const { t } = useTranslation();
  const { data: url, error, refetch } = useTrackingLink(job.id);
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false);

  if (isConfirmationVisible) {
    return (
      <Sheet
        icon="unlink-outline"
        tone="error"
        title={t('trackingLink.revokeTitle')}
        message={t('trackingLink.revokeMessage')}
        onClose={onClose}
      >
        <RevocationActions job={job} onCancel={() => setIsConfirmationVisible(false)} onRevoked={onClose} />
      </Sheet>
    );
  }

  return (
    <Sheet
      icon="link-outline"
      title={t('trackingLink.title')}
      message={t('trackingLink.message')}
      onClose={onClose}
    >
      {error ? (
        <LinkError error={error} onRetry={() => refetch()} />
      ) : (
        <LinkActions job={job} url={url} onRevoke={() => setIsConfirmationVisible(true)} />
      )}
    </Sheet>
  );
}
