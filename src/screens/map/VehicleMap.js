import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import MapFrame from '../../components/map/MapFrame';
import { EmptyState } from '../../components/ui';
import { fitCamera, TOWN_ZOOM } from '../../domain/map/camera';
import { useMapCamera } from '../../hooks/useMapCamera';
import FleetFooter from './FleetFooter';
import MapHeader from './MapHeader';
import SelectedVehicleCard from './SelectedVehicleCard';
import { useRouteLayers } from './useRouteLayers';
import { useVehicleJob } from './useVehicles';
import VehicleFilters from './VehicleFilters';
import VehicleListSheet from './VehicleListSheet';
import { buildFleetMarkers, CONDITION_PREDICATES } from './vehicleMarkers';

// Vehicles that all fit on the screen at this zoom are at one site.
const MAX_CLUSTER_ZOOM = TOWN_ZOOM + 3;

function listPositions(vehicles) {
  return vehicles.map((vehicle) => vehicle.lastPosition);
}

/** The selection is a driver, so that it outlives the change from one of their jobs to the next. */
export default function VehicleMap({ vehicles }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const [selectedDriverId, setSelectedDriverId] = useState(null);
  const [vehicleList, setVehicleList] = useState(null);

  const filteredVehicles = filter === 'all' ? vehicles : vehicles.filter(CONDITION_PREDICATES[filter]);
  const locatedVehicles = filteredVehicles.filter((vehicle) => vehicle.lastPosition);
  const selectedVehicle = vehicles.find((vehicle) => vehicle.driverId === selectedDriverId);
  const jobQuery = useVehicleJob(selectedVehicle);
  const layers = useRouteLayers(jobQuery.job);
  const mapCamera = useMapCamera({
    subjectKey: selectedVehicle?.jobId ?? filter,
    positions: selectedVehicle ? layers.positions : listPositions(locatedVehicles),
    followedPosition: layers.vehiclePosition,
  });
  const fleet = mapCamera.camera
    ? buildFleetMarkers(locatedVehicles, selectedVehicle, mapCamera)
    : { markers: [] };

  const clearSelection = useCallback(() => setSelectedDriverId(null), []);
  const changeFilter = useCallback((newFilter) => {
    setFilter(newFilter);
    setSelectedDriverId(null);
  }, []);

  function selectDriver(driverId) {
    setVehicleList(null);
    setSelectedDriverId(driverId);
  }

  function openCluster(clusteredVehicles) {
    const camera = fitCamera(listPositions(clusteredVehicles), mapCamera.viewport, MAX_CLUSTER_ZOOM);
    const canSeparateByZoom = camera.zoom < MAX_CLUSTER_ZOOM && camera.zoom > mapCamera.camera.zoom + 0.5;
    if (canSeparateByZoom) mapCamera.moveCamera(camera);
    else {
      setVehicleList({
        title: t('map.vehicles.cluster', { count: clusteredVehicles.length }),
        vehicles: clusteredVehicles,
      });
    }
  }

  function handleMarkerPress(markerId) {
    const marker = fleet.markers.find(({ id }) => id === markerId);
    if (marker?.kind === 'cluster') openCluster(fleet.listClusterVehicles(markerId));
    if (marker?.kind === 'vehicle') selectDriver(markerId);
  }

  const header = (
    <MapHeader>
      {!(selectedVehicle && mapCamera.isCompact) && (
        <VehicleFilters
          filter={filter}
          allCount={vehicles.length}
          issueCount={vehicles.filter(CONDITION_PREDICATES.issue).length}
          lateCount={vehicles.filter(CONDITION_PREDICATES.late).length}
          noSignalCount={vehicles.filter(CONDITION_PREDICATES.noSignal).length}
          onChange={changeFilter}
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
    <FleetFooter filter={filter} vehicles={filteredVehicles} onShowList={setVehicleList} />
  );
  const hasNothingToShow = !mapCamera.camera && !selectedVehicle && locatedVehicles.length === 0;

  return (
    <>
      <MapFrame
        mapCamera={mapCamera}
        lines={layers.lines}
        markers={[...layers.markers, ...fleet.markers]}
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
        <VehicleListSheet {...vehicleList} onSelect={selectDriver} onClose={() => setVehicleList(null)} />
      )}
    </>
  );
}
