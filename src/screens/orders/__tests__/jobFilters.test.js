import { createTestRuntime } from '../../../../test/createTestRuntime';
import { pressButton } from '../../../../test/renderApp';
import { pressControl, renderStaffApp } from '../../../../test/renderStaffApp';

test.each([
  ['This week', '2027-01-04', '2027-01-10'],
  ['This month', '2027-01-01', '2027-01-31'],
])('the pickup filter "%s" includes the days after today', async (label, startDate, endDate) => {
  const runtime = createTestRuntime();
  jest.spyOn(runtime.serverClock, 'getTimestamp').mockReturnValue('2027-01-05T08:00:00.000Z');
  await renderStaffApp({ runtime, route: { name: 'JobSearch' } });

  await pressButton('Pickup date');
  await pressControl('radio', label);

  expect(runtime.server.listRequests('GET /jobs').at(-1).params).toMatchObject({ startDate, endDate });
});
