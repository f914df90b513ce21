import { createTestRuntime } from '../../../test/createTestRuntime';

function fetchJobInHindi(job) {
  const { api, server, settingsStore } = createTestRuntime();
  settingsStore.setState({ language: 'hi' });
  server.setData('GET /jobs/job-1', job);
  return api.jobs.getJob('job-1');
}

test.each([
  ['Former driver', 'पूर्व ड्राइवर'],
  ['Former staff member', 'पूर्व कर्मचारी'],
  ['Sipho Mahlangu', 'Sipho Mahlangu'],
])('returns the name "%s" in Hindi as "%s"', async (byUserName, expectedName) => {
  const job = await fetchJobInHindi({ events: [{ byUserName }] });

  expect(job.events).toEqual([{ byUserName: expectedName }]);
});

test('does not translate a field that is not a name', async () => {
  const job = await fetchJobInHindi({ events: [{ note: 'Former driver' }] });

  expect(job.events).toEqual([{ note: 'Former driver' }]);
});
