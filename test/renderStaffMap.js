import { act, screen, within } from '@testing-library/react-native';
import { buildJob, buildUser } from './builders';
import { createTestRuntime } from './createTestRuntime';
import { buildPosition, buildVehicle, buildVehicleMap, getTimestamp, measureMap } from './mapFixtures';
import { renderApp } from './renderApp';
import { applySignalTimeout } from '../src/tracking/liveFields';

function buildVehicleJob({ jobId, hasOpenIssue, ...fields }) {
  return buildJob({ id: jobId, ...fields, etaAt: getTimestamp(240), remainingKm: 312 });
}

export async function renderWithVehicles(vehicles, route, mapFields) {
  const runtime = createTestRuntime();
  const [firstVehicle] = vehicles;
  runtime.server.setData('GET /vehicle-map', buildVehicleMap(vehicles, mapFields));
  runtime.server.setHandler(`GET /jobs/${firstVehicle.jobId}/route`, () => ({
    data: { ...applySignalTimeout(firstVehicle, Date.now()), isRouteEstimated: true, trackVersion: 1 },
  }));
  return renderApp({
    runtime,
    user: buildUser({ role: 'transporter' }),
    jobs: [buildVehicleJob(firstVehicle)],
    route,
  });
}

export async function renderStaffMap(vehicles, mapFields) {
  const runtime = await renderWithVehicles(vehicles, { name: 'Map' }, mapFields);
  await measureMap();
  return runtime;
}

export function buildVehicleAt(vehicleReg, lat, fields) {
  return buildVehicle({ vehicleReg, lastPosition: buildPosition({ lat }), ...fields });
}

export function listMarkers() {
  return within(screen.getByTestId('vector-map')).queryAllByRole('button');
}

export function getMarkerLabel(marker) {
  return marker.props.accessibilityLabel;
}

export function listMarkerLabels() {
  return listMarkers().map(getMarkerLabel);
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
