import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildJob, buildSite } from '../../../../test/builders';
import { buildPage } from '../../../../test/fakeServer';
import { fillField, pressButton } from '../../../../test/renderApp';
import { pressControl, renderStaffApp } from '../../../../test/renderStaffApp';

const job = buildJob();

function renderJobForm(params, responses) {
  return renderStaffApp({ jobs: [job], route: { name: 'JobForm', params }, responses });
}

async function pickInstant(label, instant) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent(input, 'change', new Date(instant)));
}

describe('a new job', () => {
  test.each([
    'Enter the cargo.',
    'Enter the weight.',
    'Add the loading site.',
    'Add the offloading site.',
    'Choose a driver.',
  ])('says "%s" when submitted empty', async (expectedText) => {
    await renderJobForm();

    await pressButton('Assign job');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('clears the errors of the fields that a recent route fills in', async () => {
    await renderJobForm(undefined, { 'GET /recent-routes': buildPage([job]) });
    await pressButton('Assign job');
    await screen.findByText('Add the loading site.');

    await pressControl('radio', /eMalahleni to Richards Bay/);

    expect(screen.queryByText('Add the loading site.')).toBeNull();
  });

  test.each([
    [{ cargo: 'Chrome ore' }, 'Chrome ore'],
    [{ plannedWeightT: 30 }, '30 t'],
    [{ loading: buildSite({ name: 'North Shaft' }) }, 'North Shaft'],
  ])('labels a recent route that differs in %j with "%s"', async (fields, expectedDetail) => {
    await renderJobForm(undefined, { 'GET /recent-routes': buildPage([job, { ...job, ...fields }]) });

    expect(await screen.findByText(`eMalahleni to Richards Bay · ${expectedDetail}`)).toBeOnTheScreen();
  });

  test("removes a repeated job's driver, whom the picker may no longer list", async () => {
    await renderJobForm({ repeatJobId: job.id });

    await pressButton('Remove Sipho Mahlangu');

    expect(screen.getByText('Choose drivers')).toBeOnTheScreen();
  });

  test('reads a weight with a decimal comma', async () => {
    const { server } = await renderJobForm({ repeatJobId: job.id });

    await fillField('Weight (t)', '34,56');
    await pressButton('Assign job');

    expect(server.listRequests('POST /job-batches')[0].body.plannedWeightT).toBe(34.56);
  });

  test('shows a weight in kilograms as tonnes', async () => {
    await renderJobForm();

    await fillField('Weight (t)', '34180');

    expect(screen.getByText('Read as 34.18 t')).toBeOnTheScreen();
  });

  test('keeps its input after a failed request', async () => {
    await renderJobForm({ repeatJobId: job.id });

    await fillField('Cargo', 'Chrome ore');
    await pressButton('Assign job');
    await screen.findByText(/^No answer from Haulnote/);

    expect(screen.getByLabelText('Cargo')).toHaveDisplayValue('Chrome ore');
  });

  test("shows the server's field error", async () => {
    const { server } = await renderJobForm({ repeatJobId: job.id });
    const errors = [{ path: 'assignments.0.driverId', message: 'must be the ID of an active driver' }];
    server.setError('POST /job-batches', 400, 'validation_failed', { errors });

    await pressButton('Assign job');

    expect(await screen.findByText(/^Sipho Mahlangu is no longer an active driver/)).toBeOnTheScreen();
  });

  test('says that it needs a connection while offline', async () => {
    const { networkMonitor } = await renderStaffApp({ route: { name: 'JobForm' } });

    await act(async () => networkMonitor.emitChange(false));

    expect(await screen.findByText(/You need a connection/)).toBeOnTheScreen();
  });

  test('asks before discarding its input', async () => {
    await renderJobForm();

    await fillField('Cargo', 'Coal');
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an edit', () => {
  test('sends only the changed fields', async () => {
    const { server } = await renderJobForm({ jobId: job.id });

    await fillField('Cargo', 'Chrome ore');
    await pressButton('Save changes');

    expect(server.listRequests(`PATCH /jobs/${job.id}`)[0].body).toEqual({
      cargo: 'Chrome ore',
      original: { cargo: job.cargo, driverId: job.driverId },
    });
  });

  test('explains the refusal of a job that has departed', async () => {
    const { server } = await renderJobForm({ jobId: job.id });
    server.setError(`PATCH /jobs/${job.id}`, 409, 'job_not_editable');

    await pressButton('Save changes');

    expect(await screen.findByText(/can no longer be changed/)).toBeOnTheScreen();
  });

  test('refuses a window that ends before it starts', async () => {
    await renderJobForm({ jobId: job.id });
    await pressButton(/Highveld Colliery/);

    await pickInstant('Window ends', '2027-01-09T05:00:00Z');
    await pressButton('Use this site');

    expect(await screen.findByText('The window ends before it starts.')).toBeOnTheScreen();
  });

  test('refuses offloading that ends before loading starts', async () => {
    await renderJobForm({ jobId: job.id });
    await pressButton(/Highveld Colliery/);

    await pickInstant('Window starts', '2027-01-12T06:00:00Z');
    await pressButton('Use this site');
    await pressButton('Save changes');

    expect(await screen.findByText(/^Offloading ends before loading starts/)).toBeOnTheScreen();
  });
});
