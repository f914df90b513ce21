import { screen } from '@testing-library/react-native';
import { buildJob } from '../../../../test/builders';
import { renderStaffApp } from '../../../../test/renderStaffApp';

test("warns of a vehicle's job only when another driver has it", async () => {
  const job = buildJob({ vehicleReg: 'KX42RT MP' });
  const warning = { type: 'job_in_progress', registration: 'kx42rtmp', jobId: 'job-2', driverName: 'Thabo' };
  const items = [
    { ...warning, id: 'job-2', jobRef: 'J-000002', driverId: 'driver-2' },
    { ...warning, id: 'job-3', jobRef: 'J-000003', driverId: job.driverId },
  ];

  await renderStaffApp({
    jobs: [job],
    route: { name: 'JobForm', params: { repeatJobId: job.id } },
    responses: { 'GET /vehicle-warnings': { items } },
  });

  expect(await screen.findByText(/KX42RT MP is on/)).toHaveTextContent(
    'KX42RT MP is on J-000002 with Thabo.',
  );
});
