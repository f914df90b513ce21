import dayjs from 'dayjs';

/** Moves the seed's clock, so that the next write carries a past time. */
export function setMinutesAgo({ clock }, minuteCount) {
  clock.setCurrentTime(dayjs().subtract(minuteCount, 'minute'));
}

/** The first of the driver's open jobs, which is the one that they are working on. */
export function findCurrentJob(openJobs, driver) {
  return openJobs.find((job) => job.driverId === driver.id);
}
