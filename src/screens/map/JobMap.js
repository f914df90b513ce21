import MapFrame from '../../components/map/MapFrame';
import { getJobSegment } from '../../domain/jobs';
import { useLiveJob } from '../../hooks/useLiveJob';
import { useMapCamera } from '../../hooks/useMapCamera';
import { useIsDriver } from '../../hooks/useSession';
import TripCard from './TripCard';
import UntrackedJobCard from './UntrackedJobCard';
import { useRouteLayers } from './useRouteLayers';
import VehicleCard from './VehicleCard';
import { buildLabelledMarker, buildOwnMarker } from './vehicleMarkers';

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

  const TrackedJobCard = isDriver ? TripCard : VehicleCard;
  const card =
    getJobSegment(job) === 'in_progress' ? (
      <TrackedJobCard job={liveJob} layers={layers} isCompact={mapCamera.isCompact} />
    ) : (
      <UntrackedJobCard job={liveJob} layers={layers}>
        {untrackedAction}
      </UntrackedJobCard>
    );

  return <MapFrame mapCamera={mapCamera} lines={lines} markers={markers} header={header} footer={card} />;
}
