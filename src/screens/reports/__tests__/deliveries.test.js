import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { pressButton, renderApp } from '../../../../test/renderApp';

const REPORT_ROUTE = 'GET /reports/deliveries';
const TOTALS = {
  jobCount: 3,
  deliveredWeightT: 102.5,
  acceptedProofCount: 3,
  missingWeightCount: 0,
  unreviewedProofCount: 0,
  unreviewedWeightT: 0,
  rejectedProofCount: 0,
  shortfallCount: 0,
  shortfallT: 0,
  onTimeShare: 1,
  averageSiteMinutes: 112,
};
const REPORT = {
  ...TOTALS,
  startDate: '2027-01-01',
  endDate: '2027-01-02',
  days: [
    { date: '2027-01-01', jobCount: 1, deliveredWeightT: 34.5 },
    { date: '2027-01-02', jobCount: 2, deliveredWeightT: 68 },
  ],
  breakdownBy: 'transporter',
  breakdown: [{ ...TOTALS, id: 'transporter-1', name: 'Ridgeway Haulage' }],
};

function renderDeliveries(report, runtime = createTestRuntime()) {
  if (report) runtime.server.setData(REPORT_ROUTE, report);
  return renderApp({ runtime, user: buildUser({ role: 'admin' }), route: { name: 'Deliveries' } });
}

async function exportReport() {
  await screen.findByText('On time');
  await pressButton('Export');
}

test("opens on the current month of the organisation's time zone", async () => {
  const runtime = createTestRuntime();
  jest.spyOn(runtime.serverClock, 'getTimestamp').mockReturnValue('2027-01-31T22:30:00.000Z');

  await renderDeliveries(REPORT, runtime);

  await screen.findByText('On time');
  expect(runtime.server.listRequests(REPORT_ROUTE)[0].params).toEqual({
    startDate: '2027-02-01',
    endDate: '2027-02-01',
  });
});

test('counts the loads with no weight apart', async () => {
  await renderDeliveries({ ...REPORT, missingWeightCount: 2 });

  expect(await screen.findByText('2 loads · not in the tonnes above')).toBeOnTheScreen();
});

test('shows the figures of the touched day', async () => {
  await renderDeliveries(REPORT);
  const chart = await screen.findByLabelText('Tonnes delivered each day');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 140 } });

  expect(screen.getByText('34.5 t · 1 load')).toBeOnTheScreen();
});

test('refuses a last day before the first day', async () => {
  await renderDeliveries(REPORT);
  fireEvent.press(await screen.findByText('Dates'));

  await act(async () => fireEvent(screen.getByLabelText('Last day'), 'change', new Date(2020, 0, 1)));

  expect(await screen.findByText('Choose the first day or a later one.')).toBeOnTheScreen();
});

test('says so when the period has no deliveries', async () => {
  await renderDeliveries({ ...REPORT, jobCount: 0 });

  expect(await screen.findByText('No deliveries in this period')).toBeOnTheScreen();
});

test('lists cancelled jobs with a receipt when the period has no deliveries', async () => {
  await renderDeliveries({ ...REPORT, jobCount: 0, cancelledWithReceiptCount: 1 });

  expect(await screen.findByText('Cancelled, but has a receipt')).toBeOnTheScreen();
});

test('loads the report on Retry after a failure', async () => {
  const { server } = await renderDeliveries(null);
  await screen.findByText('Could not load this');
  server.setData(REPORT_ROUTE, REPORT);

  await pressButton('Retry');

  expect(await screen.findByText('1 h 52 min')).toBeOnTheScreen();
});

test('says so when the export cannot be downloaded', async () => {
  const { fileStore } = await renderDeliveries(REPORT);
  fileStore.downloadFile.mockRejectedValue(new Error('Network Error'));

  await exportReport();

  expect(await screen.findByText(/^The file could not be exported/)).toBeOnTheScreen();
});

test('removes an exported file at sign-out', async () => {
  const { device, fileStore, session } = await renderDeliveries(REPORT);
  await exportReport();
  await waitFor(() => expect(fileStore.shareFile).toHaveBeenCalled());

  await act(() => session.endSession());

  expect([...device.files.keys()]).toEqual([]);
});

test('refreshes the totals after a job has changed', async () => {
  const { server, socket } = await renderDeliveries(REPORT);
  await screen.findByText('1 h 52 min');
  server.setData(REPORT_ROUTE, { ...REPORT, averageSiteMinutes: 30 });

  await act(async () => socket.receiveEvent('job:updated', { jobId: 'job-1' }));

  expect(await screen.findByText('30 min', {}, { timeout: 5000 })).toBeOnTheScreen();
});

test('says as of when the totals are after a failed refresh', async () => {
  const { server, socket } = await renderDeliveries(REPORT);
  await screen.findByText('1 h 52 min');
  server.setError(REPORT_ROUTE, 429, 'rate_limited');

  await act(async () => socket.receiveEvent('job:updated', { jobId: 'job-1' }));

  expect(await screen.findByText(/as of/i, {}, { timeout: 5000 })).toBeOnTheScreen();
});

test('opens the loads of a row', async () => {
  const { server } = await renderDeliveries(REPORT);

  await pressButton(/Ridgeway Haulage/);

  expect(server.listRequests(`${REPORT_ROUTE}/jobs`)[0].params.transporterId).toBe('transporter-1');
});
