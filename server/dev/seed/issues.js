import { acknowledgeIssue, reportIssue, resolveIssue } from '../../src/services/issues.js';
import { getJobDetail } from '../../src/services/jobs/jobs.js';
import { addJobPhoto } from '../../src/services/media/photos.js';
import { renderBreakdownImage } from './breakdownImage.js';
import { findCurrentJob, setMinutesAgo } from './timeline.js';
import { writeUpload } from './uploads.js';

export async function seedIssues(dependencies, { drivers }, openJobs) {
  async function seedIssue(driver, minutesAgo, input) {
    const job = await getJobDetail(dependencies, driver, findCurrentJob(openJobs, driver).id);
    const { lat, lng } = job.lastPosition ?? job.loading;
    setMinutesAgo(dependencies, minutesAgo);
    return reportIssue(dependencies, driver, job.id, { lat, lng, ...input });
  }

  const roadClosure = await seedIssue(drivers.Sipho, 290, {
    category: 'road_closure',
    severity: 'high',
    text: 'The road to Gate 1 is closed. No detour signs.',
    lat: -25.89,
    lng: 29.21,
  });
  setMinutesAgo(dependencies, 282);
  await resolveIssue(dependencies, drivers.Sipho.manager, roadClosure.id, {
    note: 'The mine has opened Gate 3 for us.',
  });

  const delay = await seedIssue(drivers.Nomsa, 30, {
    category: 'delay',
    severity: 'low',
    text: 'One loader is down. They say about an hour.',
  });
  setMinutesAgo(dependencies, 26);
  await acknowledgeIssue(dependencies, drivers.Nomsa.manager, delay.id);

  const breakdown = await seedIssue(drivers.Thabo, 14, {
    category: 'breakdown',
    severity: 'critical',
    text: 'Air line burst on the trailer. Parked on the shoulder.',
  });
  const uploadPath = await writeUpload(dependencies, await renderBreakdownImage());
  await addJobPhoto(
    dependencies,
    drivers.Thabo,
    { jobId: breakdown.jobId, issueId: breakdown.id },
    uploadPath,
  );
  setMinutesAgo(dependencies, 0);
}
