import MapFrame from '../../components/map/MapFrame';
import { getJobSegment } from '../../domain/jobs';
import { buildLabelledMarker, buildOwnMarker } from '../../domain/map/vehicles';
import { useLiveJob } from '../../hooks/useLiveJob';
import { useMapCamera } from '../../hooks/useMapCamera';
import { useRouteLayers } from '../../hooks/useRouteLayers';
import { useIsDriver } from '../../hooks/useSession';
import EndedTripPanel from './EndedTripPanel';
import TripCard from './TripCard';
import UntrackedJobCard from './UntrackedJobCard';
import VehicleCard from './VehicleCard';

function JobMapCard(props) {
  const { job, layers } = props;
  const isDriver = useIsDriver();
  if (getJobSegment(job) === 'in_progress') {
    return isDriver ? <TripCard {...props} /> : <VehicleCard {...props} />;
  }
  const hasTrip = layers.totals?.distanceKm > 0 || layers.stops.length > 0;
  return hasTrip ? <EndedTripPanel {...props} /> : <UntrackedJobCard {...props} />;
}

/** One job's route, breadcrumb, vehicle and card. `untrackedAction` is shown for a job that is not in progress. */
export default function JobMap({ job, header, untrackedAction }) {
  const isDriver = useIsDriver();
  const liveJob = useLiveJob(job);
  const layers = useRouteLayers(liveJob);
  const { lines, positions, vehiclePosition } = layers;
  const mapCamera = useMapCamera({ subjectKey: job.id, positions, followedPosition: vehiclePosition });

  const markers = [...layers.markers];
  if (vehiclePosition) {
    markers.push(isDriver ? buildOwnMarker(vehiclePosition) : buildLabelledMarker(liveJob));
  }

  const card = (
    <JobMapCard job={liveJob} layers={layers} isCompact={mapCamera.isCompact}>
      {untrackedAction}
    </JobMapCard>
  );

  return <MapFrame mapCamera={mapCamera} lines={lines} markers={markers} header={header} footer={card} />;
}
