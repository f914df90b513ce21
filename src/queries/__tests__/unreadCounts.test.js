import { QueryClient, QueryObserver } from '@tanstack/query-core';
import { waitFor } from '@testing-library/react-native';
import { buildJob } from '../../../test/builders';
import { buildPage } from '../../../test/fakeServer';
import { jobKeys, updateUnreadCount } from '../jobs';
import { flattenPages } from '../pagination';

const JOB = buildJob({ unreadMessageCount: 0 });
const DETAIL_KEY = jobKeys.detail(JOB.id);

let queryClient;
beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
});

test.each([
  ['segment', jobKeys.segment('assigned')],
  ['search result', jobKeys.matches({ query: 'Coal' })],
])("changes only that job's row in a %s", (description, queryKey) => {
  queryClient.setQueryData(queryKey, { pages: [buildPage([JOB, buildJob({ unreadMessageCount: 0 })])] });

  updateUnreadCount(queryClient, JOB.id, () => 1);

  const jobs = flattenPages(queryClient.getQueryData(queryKey));
  expect(jobs.map((job) => job.unreadMessageCount)).toEqual([1, 0]);
});

test('leaves an invalidated query invalidated', async () => {
  queryClient.setQueryData(DETAIL_KEY, JOB);
  await queryClient.invalidateQueries();

  updateUnreadCount(queryClient, JOB.id, () => 1);

  expect(queryClient.getQueryState(DETAIL_KEY).isInvalidated).toBe(true);
});

test('refetches a job whose response was in flight', async () => {
  const queryFn = jest
    .fn()
    .mockResolvedValueOnce(JOB)
    .mockResolvedValue({ ...JOB, unreadMessageCount: 1 });
  new QueryObserver(queryClient, { queryKey: DETAIL_KEY, queryFn }).subscribe(() => {});

  updateUnreadCount(queryClient, JOB.id, () => 1);

  await waitFor(() => expect(queryClient.getQueryData(DETAIL_KEY)).toMatchObject({ unreadMessageCount: 1 }));
});
