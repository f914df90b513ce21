import { createOrganisationFixture, createUserFixture } from '../server/test/support/accountFixtures.js';
import { addJob, buildSite, createJobFixture, fetchJob } from '../server/test/support/jobFixtures.js';
import { fetchAllPages } from '../server/test/support/pages.js';
import { fillField, getVisibleText, openJob, openTab, pressButton } from './support/actions.js';
import { assignJobs, chooseDrivers, countTaps, fillJobForm, pressRow } from './support/dispatchActions.js';
import { expect, test } from './support/test.js';

const DAY_MS = 24 * 60 * 60 * 1000;

function fetchAssignedJobs(staffUser) {
  return fetchAllPages(staffUser, '/jobs', { segment: 'assigned' });
}

/** Opens the Completed segment of a transporter whose only job is cancelled. */
async function openCompletedJobs(server, openApp, jobFields) {
  const fixture = await createJobFixture(server, { status: 'cancelled', ...jobFields });
  const page = await openApp(fixture.transporter);
  await openTab(page, 'Completed');
  return { ...fixture, page };
}

async function openEditJob(server, openApp) {
  const fixture = await createJobFixture(server);
  const page = await openApp(fixture.transporter);
  await openJob(page, fixture.job);
  await pressButton(page, 'Edit job');
  return { ...fixture, page };
}

async function repeatJob(page, job) {
  await openJob(page, job);
  await pressButton(page, 'Repeat job');
  await assignJobs(page);
}

async function submitWithLostResponse(page, buttonLabel) {
  await page.route('**/job-batches', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await pressButton(page, buttonLabel);
  await expect(getVisibleText(page, /^No answer from Haulnote/)).toBeVisible();
}

test('creates a job from an address and pasted coordinates', async ({ server, openApp }) => {
  const { transporter, driver } = await createOrganisationFixture(server);
  const page = await openApp(transporter);

  await pressButton(page, 'New job');
  await fillJobForm(page, driver.name);
  await assignJobs(page);

  await expect(getVisibleText(page, 'J-000001')).toBeVisible();
  expect(await fetchAssignedJobs(transporter)).toMatchObject([
    {
      driverId: driver.id,
      cargo: 'Coal',
      plannedWeightT: 34.5,
      vehicleReg: 'KX42RT MP',
      loading: {
        name: 'Highveld Colliery',
        address: expect.stringMatching(/^R555, eMalahleni$/i),
        windowStart: '2040-03-05T06:00:00.000Z',
        windowEnd: '2040-03-05T08:00:00.000Z',
        contactRole: 'Gate controller',
      },
      offloading: { town: 'Richards Bay', lat: -28.8, lng: 32.05 },
    },
  ]);
});

test('edits the cargo of a job', async ({ server, openApp }) => {
  const { page } = await openEditJob(server, openApp);

  await fillField(page, 'Cargo', 'Chrome ore');
  await pressButton(page, 'Save changes');

  await expect(getVisibleText(page, 'Chrome ore')).toBeVisible();
});

test("moves a site to a map link's location, keeping its other details", async ({ server, openApp }) => {
  const { page, transporter, job } = await openEditJob(server, openApp);

  await pressRow(page, job.loading.name);
  await pressButton(page, 'Change');
  await fillField(page, 'Site, address or map link', 'https://maps.google.com/?q=-26.53,29.98&z=15');
  await pressRow(page, 'Near Ermelo');
  await pressButton(page, 'Use this site');
  await pressButton(page, 'Save changes');

  const expectedLocation = { town: 'Ermelo', lat: -26.53, lng: 29.98 };
  await expect
    .poll(() => fetchJob(transporter, job))
    .toMatchObject({ loading: { ...job.loading, ...expectedLocation } });
});

test('saves a pin that was moved west on the map', async ({ server, openApp }) => {
  const { page, transporter, job } = await openEditJob(server, openApp);
  await pressRow(page, job.loading.name);

  await pressButton(page, 'Adjust pin');
  const pinEditor = page.getByRole('dialog');
  await pinEditor.dragTo(pinEditor, { targetPosition: { x: 300, y: 400 }, steps: 10 });
  await pressButton(page, 'Use this spot');
  await pressButton(page, 'Use this site');
  await pressButton(page, 'Save changes');

  await expect.poll(async () => (await fetchJob(transporter, job)).loading.lng).toBeLessThan(job.loading.lng);
});

test('repeats a job in 3 taps', async ({ server, openApp }) => {
  const { page, transporter, job } = await openCompletedJobs(server, openApp);

  const tapCount = await countTaps(page, () => repeatJob(page, job));

  expect(tapCount).toBe(3);
  expect(await fetchAssignedJobs(transporter)).toMatchObject([{ driverId: job.driverId, cargo: job.cargo }]);
});

test("moves a repeated job's window to its next future date", async ({ server, openApp }) => {
  const loading = buildSite({
    windowStart: '2020-03-05T06:00:00.000Z',
    windowEnd: '2020-03-05T09:00:00.000Z',
  });
  const { page, transporter, job } = await openCompletedJobs(server, openApp, { loading });

  await repeatJob(page, job);

  const [{ pickupAt, createdAt }] = await fetchAssignedJobs(transporter);
  expect(pickupAt).toMatch(/T06:00:00.000Z$/);
  expect(Date.parse(pickupAt)).toBeGreaterThan(Date.parse(job.createdAt));
  expect(Date.parse(pickupAt)).toBeLessThanOrEqual(Date.parse(createdAt) + DAY_MS);
});

test('dispatches N vehicles in N + 5 taps, each with its last vehicle', async ({ server, openApp }) => {
  const { transporter } = await createOrganisationFixture(server);
  const vehiclesByDriverName = {
    'Anele Dube': 'JC80PW NW',
    'Johan Botha': 'HB17LM MP',
    'Thabo Nkosi': 'DF55KA GP',
  };
  const driverNames = Object.keys(vehiclesByDriverName);
  for (const [name, vehicleReg] of Object.entries(vehiclesByDriverName)) {
    const driver = await createUserFixture(server, transporter, { name });
    await addJob({ transporter, driver }, { status: 'cancelled', vehicleReg });
  }
  const page = await openApp(transporter);

  const tapCount = await countTaps(page, async () => {
    await pressButton(page, 'New job');
    await page.getByRole('radio', { name: 'eMalahleni to Richards Bay' }).click();
    await chooseDrivers(page, driverNames);
    await assignJobs(page);
  });

  const jobs = await fetchAssignedJobs(transporter);
  expect(tapCount).toBe(driverNames.length + 5);
  expect(Object.fromEntries(jobs.map((job) => [job.driverName, job.vehicleReg]))).toEqual(
    vehiclesByDriverName,
  );
});

test('creates one job with the latest input when a lost response is retried', async ({ server, openApp }) => {
  const { page, transporter, job } = await openCompletedJobs(server, openApp);
  await openJob(page, job);
  await pressButton(page, 'Repeat job');
  await submitWithLostResponse(page, 'Assign job');

  await fillField(page, 'Cargo', 'Chrome ore');
  await assignJobs(page);

  expect(await fetchAssignedJobs(transporter)).toMatchObject([{ cargo: 'Chrome ore' }]);
});

test('cancels the job of a driver who is removed after a lost response', async ({ server, openApp }) => {
  const { page, transporter, driver, job } = await openCompletedJobs(server, openApp);
  const otherDriver = await createUserFixture(server, transporter, { name: 'Anele Dube' });
  await openJob(page, job);
  await pressButton(page, 'Repeat job');
  await pressButton(page, 'Add more drivers');
  await page.getByRole('checkbox', { name: otherDriver.name }).click();
  await pressButton(page, 'Done');
  await page.getByLabel('Vehicle').last().fill('JC80PW NW');
  await submitWithLostResponse(page, 'Assign 2 jobs');

  await pressButton(page, 'Remove Anele Dube');
  await assignJobs(page);

  await expect(getVisibleText(page, 'J-000002 assigned · J-000003 cancelled')).toBeVisible();
  expect(await fetchAssignedJobs(transporter)).toMatchObject([{ driverId: driver.id }]);
});
