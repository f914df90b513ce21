import { useStore } from 'zustand';
import { simulationStore } from '../simulation/vehicleSimulation';

const TIME_FACTOR_LABELS = {
  0: 'Parked',
  1: 'Driving along the route',
  30: 'Driving 30 times faster',
  600: 'Driving 600 times faster',
};

const ACCESS_LABELS = {
  granted: 'Allowed',
  approximate: 'Approximate only',
  undetermined: 'Not asked yet',
  blocked: 'Denied',
  servicesOff: 'Location switched off',
};

function SelectField({ label, value, optionLabels, onChange }) {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value)}>
        {Object.entries(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export default function LocationControls({ runtime }) {
  const isDriver = useStore(runtime.sessionStore, ({ user }) => user?.role === 'driver');
  const { access, timeFactor } = useStore(simulationStore);
  if (!isDriver) return null;

  function changeAccess(newAccess) {
    simulationStore.setState({ access: newAccess });
    runtime.tracker.checkUpdates();
  }

  return (
    <section>
      <h2>Location</h2>
      <SelectField
        label="Truck"
        value={timeFactor}
        optionLabels={TIME_FACTOR_LABELS}
        onChange={(value) => simulationStore.setState({ timeFactor: Number(value) })}
      />
      <SelectField label="Permission" value={access} optionLabels={ACCESS_LABELS} onChange={changeAccess} />
    </section>
  );
}
