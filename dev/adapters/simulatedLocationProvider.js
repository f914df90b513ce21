import { canPromptForLocation, canReadLocation } from '../../src/domain/locationSharing';
import { advanceVehicle, simulationStore } from '../simulation/vehicleSimulation';

const UPDATE_INTERVAL_MS = 2000;

/** A vehicle that drives along its job's route, controlled from the developer panel. It never uses the browser's location. */
export function createSimulatedLocationProvider(onFixes, getRuntime) {
  let intervalId;

  async function readFix(elapsedMs) {
    return canReadLocation(simulationStore.getState().access)
      ? advanceVehicle(getRuntime(), elapsedMs)
      : null;
  }

  async function emitFix() {
    const fix = await readFix(UPDATE_INTERVAL_MS);
    if (fix) await onFixes([fix]);
  }

  return {
    getCurrentPosition: () => readFix(0),
    getAccess: async () => simulationStore.getState().access,

    async requestAccess(currentAccess) {
      const question = canPromptForLocation(currentAccess)
        ? 'A phone asks: allow Haulnote to use your location?'
        : 'A phone opens its settings. Turn location on there?';
      if (window.confirm(question)) simulationStore.setState({ access: 'granted' });
      else if (canPromptForLocation(currentAccess)) simulationStore.setState({ access: 'blocked' });
    },

    async startUpdates() {
      clearInterval(intervalId);
      intervalId = setInterval(emitFix, UPDATE_INTERVAL_MS);
      emitFix();
    },

    stopUpdates: async () => clearInterval(intervalId),
  };
}
