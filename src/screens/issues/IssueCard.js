import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import IssueRow from '../../components/issues/IssueRow';
import { Card, Column, Divider, Icon, Row, Text } from '../../components/ui';
import { hasLocation } from '../../domain/issues';
import { formatJobSubtitle } from '../../domain/jobText';
import { useLocationText } from '../../hooks/useLocationText';
import { spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';

function DetailLine({ icon, text }) {
  return (
    <Row>
      <Icon name={icon} size={16} color="textMuted" />
      <Text variant="small" color="textMuted">
        {text}
      </Text>
    </Row>
  );
}

function LocationLine({ location }) {
  const { text, secondaryText } = useLocationText(location);
  return <DetailLine icon="location-outline" text={joinDetails(text, secondaryText)} />;
}

export default function IssueCard({ issue }) {
  const navigation = useNavigation();
  const jobSubtitle = formatJobSubtitle({
    ref: issue.jobRef,
    loading: { town: issue.loadingTown },
    offloading: { town: issue.offloadingTown },
  });

  return (
    <Card
      onPress={() => navigation.navigate('Issue', { jobId: issue.jobId, issueId: issue.id })}
      style={styles.card}
    >
      <IssueRow issue={issue} />
      <Column gap="md">
        {Boolean(issue.text) && <Text numberOfLines={2}>{issue.text}</Text>}
        <Divider />
        <Column gap="xs">
          <DetailLine icon="person-outline" text={joinDetails(issue.driverName, issue.vehicleReg)} />
          <DetailLine icon="cube-outline" text={jobSubtitle} />
          {hasLocation(issue) && <LocationLine key={issue.id} location={issue} />}
        </Column>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginBottom: spacing.md, paddingTop: spacing.xs },
});
