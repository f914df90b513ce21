import JobStatusChip from '../../components/jobs/JobStatusChip';
import RouteTitle from '../../components/jobs/RouteTitle';
import RouteNotes from '../../components/map/RouteNotes';
import { Column, Row, Text } from '../../components/ui';
import { formatPickup } from '../../domain/jobText';
import { joinDetails } from '../../utils/text';
import MapCard from './MapCard';

/** The card for a job that has not been accepted, or has ended. `children` are its actions. */
export default function UntrackedJobCard({ job, layers, children }) {
  return (
    <MapCard>
      <Row align="flex-start">
        <Column flex={1} gap="xxs">
          <RouteTitle job={job} />
          <Text variant="small" color="textMuted" numberOfLines={2}>
            {joinDetails(formatPickup(job), job.vehicleReg)}
          </Text>
        </Column>
        <JobStatusChip status={job.status} />
      </Row>
      <RouteNotes job={job} layers={layers} />
      {children}
    </MapCard>
  );
}
