import dayjs from 'dayjs';
import { groupDaysIntoBars } from '../chartData';

// 1 January 2027 is a Friday.
function buildDays(dayCount) {
  return Array.from({ length: dayCount }, (value, index) => ({
    date: dayjs('2027-01-01').add(index, 'day').format('YYYY-MM-DD'),
    jobCount: 1,
    deliveredWeightT: 34,
  }));
}

test.each([
  [1, 1],
  [62, 62],
  [63, 10],
  [366, 53],
])('a period of %i days has %i bars', (dayCount, expectedBarCount) => {
  expect(groupDaysIntoBars(buildDays(dayCount)).bars).toHaveLength(expectedBarCount);
});

test('a weekly bar totals the days up to Sunday', () => {
  const [firstBar] = groupDaysIntoBars(buildDays(366)).bars;

  expect(firstBar).toEqual({
    startDate: '2027-01-01',
    endDate: '2027-01-03',
    jobCount: 3,
    deliveredWeightT: 102,
  });
});
