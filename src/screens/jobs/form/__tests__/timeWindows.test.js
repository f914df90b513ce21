import dayjs from 'dayjs';
import { getWindowEnd, moveRouteAfter, moveWindowAfter } from '../timeWindows';

function toInstant(localTime) {
  return dayjs(localTime).toISOString();
}

function buildWindow(localStart, localEnd) {
  return { windowStart: localStart && toInstant(localStart), windowEnd: localEnd && toInstant(localEnd) };
}

describe('moveWindowAfter', () => {
  test.each([
    ['today when its start is still ahead', '2027-01-08 07:59', '2027-01-08'],
    ['today while it is open', '2027-01-08 10:59', '2027-01-08'],
    ['tomorrow when it ends at this instant', '2027-01-08 11:00', '2027-01-09'],
    ["today from tomorrow, before today's has ended", '2027-01-03 07:00', '2027-01-03'],
    ["its own date, tomorrow, once today's has ended", '2027-01-03 12:00', '2027-01-04'],
    ['the same times of day half a year later', '2027-07-08 07:30', '2027-07-08'],
    ['its own date when that is in the future', '2026-12-20 12:00', '2027-01-04'],
  ])('moves a window to %s', (description, currentTime, expectedDate) => {
    const site = buildWindow('2027-01-04 08:00', '2027-01-04 11:00');

    expect(moveWindowAfter(site, toInstant(currentTime))).toEqual(
      buildWindow(`${expectedDate} 08:00`, `${expectedDate} 11:00`),
    );
  });
});

describe('moveRouteAfter', () => {
  test('keeps the days between loading and offloading', () => {
    const route = {
      loading: buildWindow('2027-01-04 22:00', '2027-01-05 02:00'),
      offloading: buildWindow('2027-01-06 16:00', '2027-01-06 20:00'),
    };

    expect(moveRouteAfter(route, toInstant('2027-01-08 12:00'))).toEqual({
      loading: buildWindow('2027-01-08 22:00', '2027-01-09 02:00'),
      offloading: buildWindow('2027-01-10 16:00', '2027-01-10 20:00'),
    });
  });
});

describe('getWindowEnd', () => {
  test.each([
    ['gives a new window 2 hours', buildWindow(null, null), '2027-01-09 08:00'],
    [
      'keeps the duration of a window',
      buildWindow('2027-01-08 08:00', '2027-01-08 11:30'),
      '2027-01-09 09:30',
    ],
    ['keeps an end that was chosen first', buildWindow(null, '2027-01-09 17:00'), '2027-01-09 17:00'],
  ])('%s', (description, timeWindow, expectedEnd) => {
    expect(getWindowEnd(timeWindow, toInstant('2027-01-09 06:00'))).toBe(toInstant(expectedEnd));
  });
});
