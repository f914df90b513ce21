import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import MapFrame from '../../components/map/MapFrame';
import { EmptyState, Notice } from '../../components/ui';
import { fitCamera, getVisibleBounds, listBoundsCorners, TOWN_ZOOM } from '../../domain/map/camera';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMapCamera } from '../../hooks/useMapCamera';
import { useRouteLayers } from '../../hooks/useRouteLayers';
import { formatTimestamp } from '../../utils/dates';
import FleetFooter from './FleetFooter';
import MapHeader from './MapHeader';
import SelectedVehicleCard from './SelectedVehicleCard';
import { useVehicleJob } from './useVehicles';
import VehicleFilters from './VehicleFilters';
import VehicleListSheet from './VehicleListSheet';
import { buildFleetMarkers } from './vehicleMarkers';
import VehicleSearchModal from './VehicleSearchModal';

// Vehicles that all fit on the screen at this zoom are at one site.
const MAX_CLUSTER_ZOOM = TOWN_ZOOM + 3;
const REQUEST_MARGIN_PX = 40;

/** Reports the visible bounds once the map has stopped moving. */
function useBoundsReport({ camera, viewport }, onBoundsChange) {
  const settledCamera = useDebouncedValue(camera);
  useEffect(() => {
    if (settledCamera) onBoundsChange?.(getVisibleBounds(settledCamera, viewport, REQUEST_MARGIN_PX));
  }, [settledCamera, viewport, onBoundsChange]);
}

/** The selection is a driver, so that it outlives the change from one of their jobs to the next. */
function findSelectedVehicle(fleet, selection) {
  const vehicle = fleet.vehicles.find(({ driverId }) => driverId === selection?.driverId);
  // A large fleet lacks the vehicles that are clustered or out of view.
  return vehicle ?? (fleet.isComplete ? null : selection);
}

/** `fleet` is the result of useFleet. */
export default function VehicleMap({ fleet, filter, onFilterChange, onBoundsChange, onRetry }) {
  const { t } = useTranslation();
  const [selection, setSelection] = useState(null);
  // `{ title, vehicles }` for vehicles that are loaded, or `{ title, criteria }` for a list from the server.
  const [vehicleList, setVehicleList] = useState(null);

  const selectedVehicle = findSelectedVehicle(fleet, selection);
  const jobQuery = useVehicleJob(selectedVehicle);
  const layers = useRouteLayers(jobQuery.job);
  const mapCamera = useMapCamera({
    subjectKey: selectedVehicle?.jobId ?? filter,
    positions: selectedVehicle ? layers.positions : fleet.positions,
    followedPosition: layers.vehiclePosition,
  });
  useBoundsReport(mapCamera, fleet.isComplete ? null : onBoundsChange);

  const selectedPosition = layers.vehiclePosition ?? selectedVehicle?.lastPosition;
  const { markers, listClusterVehicles } = mapCamera.camera
    ? buildFleetMarkers(fleet, { ...selectedVehicle, lastPosition: selectedPosition }, mapCamera)
    : { markers: [] };

  const clearSelection = useCallback(() => setSelection(null), []);
  const changeFilter = useCallback(
    (newFilter) => {
      onFilterChange(newFilter);
      setSelection(null);
    },
    [onFilterChange],
  );
  const openSearch = useCallback(() => setVehicleList({ criteria: {} }), []);

  function selectVehicle(vehicle) {
    setVehicleList(null);
    setSelection(vehicle);
  }

  function openCluster({ id, count }) {
    const bounds = fleet.clusters.find((cluster) => cluster.id === id)?.bounds;
    const vehicles = bounds ? undefined : listClusterVehicles(id);
    const positions = bounds ? listBoundsCorners(bounds) : vehicles.map(({ lastPosition }) => lastPosition);
    const camera = fitCamera(positions, mapCamera.viewport, MAX_CLUSTER_ZOOM);
    const canSeparateByZoom = camera.zoom < MAX_CLUSTER_ZOOM && camera.zoom > mapCamera.camera.zoom + 0.5;
    if (canSeparateByZoom) mapCamera.moveCamera(camera);
    else {
      setVehicleList({
        title: t('map.vehicles.cluster', { count }),
        vehicles,
        criteria: { ...bounds, filter },
      });
    }
  }

  function handleMarkerPress(markerId) {
    const marker = markers.find(({ id }) => id === markerId);
    if (marker?.kind === 'cluster') openCluster(marker);
    if (marker?.kind === 'vehicle' && !marker.isSelected) {
      selectVehicle(fleet.vehicles.find(({ driverId }) => driverId === markerId));
    }
  }

  const header = (
    <MapHeader>
      {!(selectedVehicle && mapCamera.isCompact) && (
        <VehicleFilters filter={filter} {...fleet.counts} onChange={changeFilter} onSearch={openSearch} />
      )}
      {fleet.outdatedSince && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          text={t('map.vehicles.outdated', { time: formatTimestamp(fleet.outdatedSince) })}
          action={{ label: t('common.retry'), onPress: () => onRetry() }}
        />
      )}
    </MapHeader>
  );
  const footer = selectedVehicle ? (
    <SelectedVehicleCard
      vehicle={selectedVehicle}
      jobQuery={jobQuery}
      layers={layers}
      isCompact={mapCamera.isCompact}
      onClose={clearSelection}
    />
  ) : (
    <FleetFooter fleet={fleet} filter={filter} onShowList={setVehicleList} />
  );
  const hasNothingToShow = !mapCamera.camera && !selectedVehicle && fleet.positions.length === 0;
  const ListComponent = vehicleList?.vehicles ? VehicleListSheet : VehicleSearchModal;

  return (
    <>
      <MapFrame
        mapCamera={mapCamera}
        lines={layers.lines}
        markers={[...layers.markers, ...markers]}
        onMarkerPress={handleMarkerPress}
        header={header}
        footer={footer}
      >
        {hasNothingToShow && (
          <EmptyState
            icon="locate-outline"
            title={t('map.vehicles.waitingTitle')}
            message={t('map.vehicles.waitingMessage')}
          />
        )}
      </MapFrame>
      {vehicleList && (
        <ListComponent {...vehicleList} onSelect={selectVehicle} onClose={() => setVehicleList(null)} />
      )}
    </>
  );
}
