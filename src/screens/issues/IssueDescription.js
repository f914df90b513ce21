import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IssueRow from '../../components/issues/IssueRow';
import Thumbnail from '../../components/media/Thumbnail';
import { Card, Column, Row, Text, Touchable } from '../../components/ui';
import { listIssuePhotos, MAX_ISSUE_PHOTO_COUNT } from '../../domain/issues';
import { spacing } from '../../theme/tokens';

function IssuePhotos({ issue, files }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [rowWidth, setRowWidth] = useState(250);
  const size = (rowWidth + spacing.sm) / MAX_ISSUE_PHOTO_COUNT - spacing.sm;

  return (
    <Row onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}>
      {files.map((file, index) => (
        <Touchable
          key={file.id}
          aria-label={t('issues.photo', { number: index + 1 })}
          onPress={() =>
            navigation.navigate('IssuePhoto', { jobId: issue.jobId, issueId: issue.id, photoId: file.id })
          }
        >
          <Thumbnail file={file} size={size} />
        </Touchable>
      ))}
    </Row>
  );
}

/** What the reporter sent: category, severity, text and photos. */
export default function IssueDescription({ issue }) {
  const { t } = useTranslation();
  const files = listIssuePhotos(issue);

  return (
    <Card style={styles.card}>
      <IssueRow issue={issue} />
      {Boolean(issue.text) && (
        <Text selectable style={styles.section}>
          {issue.text}
        </Text>
      )}
      {files.length > 0 && (
        <Column gap="sm" style={styles.section}>
          <IssuePhotos issue={issue} files={files} />
          {issue.photoItems && (
            <Text variant="small" color="textMuted">
              {t('issues.unsentPhotos', { count: issue.photoItems.length })}
            </Text>
          )}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
  section: { marginBottom: spacing.md },
});
