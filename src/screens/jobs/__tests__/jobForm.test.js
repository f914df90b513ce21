import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildJob, buildSite, buildUser } from '../../../../test/builders';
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

describe('the site search', () => {
  const town = {
    isExact: false,
    town: 'Ermelo',
    region: 'Mpumalanga',
    country: 'ZA',
    lat: -26.53,
    lng: 29.98,
  };

  async function searchLoadingSite(query, usedSites, locations, errorCode) {
    await renderJobForm(undefined, {
      'GET /sites': buildPage(usedSites),
      'GET /geocode': buildPage(locations, { errorCode }),
    });
    await pressButton(/^Loading site/);
    await fillField('Site, address or map link', query);
  }

  test('lists used sites ahead of towns', async () => {
    await searchLoadingSite('erm', [buildSite({ name: 'Ermelo Silos' })], [town]);
    await screen.findByText('Towns');

    expect(screen.getAllByText(/^Ermelo/).map(({ props }) => props.children)).toEqual([
      'Ermelo Silos',
      'Ermelo',
    ]);
  });

  test('says that a shortened link cannot be read', async () => {
    await searchLoadingSite('https://maps.app.goo.gl/x1', [], [], 'unreadable_link');

    expect(await screen.findByText(/^This link cannot be read/)).toBeOnTheScreen();
  });
});

describe('the driver picker', () => {
  async function openPicker(driverFields, params) {
    const driver = buildUser({ name: 'Anele Dube', ...driverFields });
    const runtime = await renderJobForm(params, { 'GET /users': buildPage([driver]) });
    await pressButton(/^(Choose|Add more) drivers/);
    return runtime;
  }

  test.each([
    [{}, 'Free'],
    [{ openJobCount: 2 }, 'Assigned'],
    [{ openJobCount: 1, isOnJob: true }, 'On a job'],
    [{ expiredDocumentCount: 1 }, '1 expired paper'],
  ])('marks a driver with %j as "%s"', async (driverFields, expectedText) => {
    await openPicker(driverFields);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('does not require the vehicle of a driver who was removed again', async () => {
    const { server } = await openPicker({}, { repeatJobId: job.id });
    await pressControl('checkbox', /Anele Dube/);
    await pressButton('Done');
    await pressButton('Assign 2 jobs');

    await pressButton('Remove Anele Dube');
    await pressButton('Assign job');

    expect(server.listRequests('POST /job-batches')).toMatchObject([
      { body: { assignments: [{ driverId: job.driverId }] } },
    ]);
  });

  test("adds a driver's last vehicle beside the vehicles already entered", async () => {
    await openPicker({ lastVehicleReg: 'JC80PW NW' }, { repeatJobId: job.id });

    await pressControl('checkbox', /Anele Dube/);
    await pressButton('Done');

    expect(screen.getAllByLabelText('Vehicle').map(({ props }) => props.value)).toEqual([
      'KX42RT MP',
      'JC80PW NW',
    ]);
  });
});
