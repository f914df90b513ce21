import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Thumbnail from '../../components/media/Thumbnail';
import QueueItemStatus from '../../components/queue/QueueItemStatus';
import UploadStateBadge from '../../components/queue/UploadStateBadge';
import { Button, Card, Column, IconTile, ItemRow, Row } from '../../components/ui';
import { ISSUE_ICONS } from '../../domain/issues';
import { PROOF_ICONS } from '../../domain/proofs';
import { useShareFile } from '../../hooks/useMedia';
import { useQueueActions } from '../../hooks/useQueue';
import { i18n } from '../../i18n';
import { spacing } from '../../theme/tokens';
import { formatTimestamp } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const DESCRIBERS = {
  issue: ({ category }) => ({ icon: ISSUE_ICONS[category], title: i18n.t(`issues.category.${category}`) }),
  issuePhoto: () => ({ icon: 'image-outline', title: i18n.t('issues.photoTitle') }),
  message: ({ text }) => ({ icon: 'chatbubble-outline', title: text || i18n.t('chat.photo') }),
  proof: ({ type }) => ({ icon: PROOF_ICONS[type], title: i18n.t(`proofs.type.${type}`) }),
  response: ({ decision }) => ({
    icon: 'swap-horizontal',
    title: i18n.t(`jobs.response.${decision}.action`),
  }),
  status: ({ to }) => ({ icon: 'flag-outline', title: i18n.t(`steps.${to}.button`) }),
  unreadable: () => ({ icon: 'help-circle-outline', title: i18n.t('queue.unreadableTitle') }),
};

/** @returns {{ icon: string, title: string }} */
function describeQueueItem(item) {
  return DESCRIBERS[item.kind](item.payload);
}

function FailedItemActions({ item, title, onDiscard }) {
  const { t } = useTranslation();
  const queueActions = useQueueActions();
  const { mutate: shareFile } = useShareFile();
  const buttonProps = { size: 'medium', style: styles.button };

  return (
    <Row canWrap>
      {item.kind !== 'unreadable' && (
        <Button
          {...buttonProps}
          icon="refresh"
          label={t('common.retry')}
          onPress={() => queueActions.retryItem(item)}
        />
      )}
      {item.file && (
        <Button
          {...buttonProps}
          variant="secondary"
          icon="share-outline"
          label={t('common.share')}
          onPress={() => shareFile({ file: item.file, title: joinDetails(item.jobRef, title) })}
        />
      )}
      <Button
        {...buttonProps}
        variant="dangerSecondary"
        icon="trash-outline"
        label={t('common.discard')}
        onPress={onDiscard}
      />
    </Row>
  );
}

export default function UnsentItemCard({ item, onDiscard }) {
  const { icon, title } = describeQueueItem(item);

  return (
    <Card style={styles.card}>
      <ItemRow
        leading={item.file ? <Thumbnail file={item.file} /> : <IconTile icon={icon} />}
        title={title}
        maxLineCount={3}
        subtitle={item.at && joinDetails(item.jobRef, formatTimestamp(item.at))}
        trailing={<UploadStateBadge uploadState={item.uploadState} />}
      />
      {item.uploadState !== 'queued' && (
        <Column gap="sm" style={styles.status}>
          <QueueItemStatus item={item} />
          {item.uploadState === 'failed' && (
            <FailedItemActions item={item} title={title} onDiscard={onDiscard} />
          )}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginBottom: spacing.sm, paddingVertical: 0 },
  status: { paddingBottom: spacing.lg },
  button: { flexGrow: 1 },
});
