import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Notice } from '../../components/ui';
import { spacing } from '../../theme/tokens';
import DayLabel from './DayLabel';

/** What precedes the oldest loaded message: its day, and the state of the earlier history. */
export default function ThreadStart({ thread }) {
  const { t } = useTranslation();
  const { messages, isLoaded, error, hasEarlierMessages, isLoadingNextPage, loadNextPage, refetch } = thread;
  const hasHistoryFailed = Boolean(error) && !isLoadingNextPage && (hasEarlierMessages || !isLoaded);

  return (
    <Column style={styles.container}>
      {hasHistoryFailed && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          text={t('chat.historyUnavailable')}
          action={{ label: t('common.retry'), onPress: () => (isLoaded ? loadNextPage() : refetch()) }}
        />
      )}
      {hasEarlierMessages && !hasHistoryFailed && (
        <Button
          variant="link"
          size="medium"
          label={t('chat.loadEarlier')}
          isLoading={isLoadingNextPage}
          onPress={loadNextPage}
        />
      )}
      <DayLabel time={messages.at(-1).sentAt} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.sm, paddingLeft: spacing.xl, paddingRight: spacing.lg },
});
