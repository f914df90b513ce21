import MapFrame from '../../components/map/MapFrame';
import { useLiveJob } from '../../hooks/useLiveJob';
import { useMapCamera } from '../../hooks/useMapCamera';
import { useIsDriver } from '../../hooks/useSession';
import { getJobSegment } from '../../utils/jobStatus';
import TripCard from './TripCard';
import UntrackedJobCard from './UntrackedJobCard';
import { useRouteLayers } from './useRouteLayers';
import VehicleCard from './VehicleCard';
import { buildLabelledMarker, buildOwnMarker } from './vehicleMarkers';

/** One job's route, breadcrumb, truck and card. `untrackedAction` is shown for a job that is not in progress. */
export default function JobMap({ job, header, untrackedAction }) {
  const isDriver = useIsDriver();
  const liveJob = useLiveJob(job);
  const layers = useRouteLayers(liveJob);
  const { lines, positions, truckPosition } = layers;
  const mapCamera = useMapCamera({ subjectKey: job.id, positions, followedPosition: truckPosition });

  const markers = [...layers.markers];
  if (truckPosition) markers.push(isDriver ? buildOwnMarker(truckPosition) : buildLabelledMarker(liveJob));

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
