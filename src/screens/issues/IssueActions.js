import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ErrorNotice, Row } from '../../components/ui';
import { useFeedback } from '../../hooks/useFeedback';
import { useAcknowledgeIssue } from '../../hooks/useIssues';

/** What staff do with an unresolved issue. */
export default function IssueActions({ issue, onResolve }) {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const { mutate, isPending, error } = useAcknowledgeIssue(issue.id, () =>
    showSuccess(t('issues.acknowledge.saved')),
  );
  const isOpen = issue.status === 'open';

  return (
    <>
      {isOpen && <ErrorNotice error={error} />}
      <Row canWrap>
        <Button
          variant={isOpen ? 'secondary' : 'primary'}
          icon={isOpen ? undefined : 'checkmark-done'}
          label={t('issues.resolve.action')}
          onPress={onResolve}
          style={styles.button}
        />
        {isOpen && (
          <Button
            icon="checkmark"
            label={t('issues.acknowledge.action')}
            isLoading={isPending}
            onPress={() => mutate()}
            style={styles.button}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
