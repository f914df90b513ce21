import { selectNextItem } from '../offline/queue/sendOrder';
import { getElapsedMs } from '../utils/timing';

const MAX_SENDING_DURATION_MS = 6 * 60 * 60_000;

function isRecent(endTimeMs) {
  return getElapsedMs(endTimeMs) < MAX_SENDING_DURATION_MS;
}

/** Stores the end time of each of `jobIds`, and removes its last sample. */
export function recordEndedJobs(progressStore, jobIds) {
  if (jobIds.length === 0) return;
  const { endTimeMsByJobId, lastSampleByJobId } = progressStore.getState();
  progressStore.setState({
    endTimeMsByJobId: Object.fromEntries([
      ...Object.entries(endTimeMsByJobId).filter(([, endTimeMs]) => isRecent(endTimeMs)),
      ...jobIds.map((jobId) => [jobId, Date.now()]),
    ]),
    lastSampleByJobId: Object.fromEntries(
      Object.entries(lastSampleByJobId).filter(([jobId]) => !jobIds.includes(jobId)),
    ),
  });
}

/** True while a job that ended within MAX_SENDING_DURATION_MS has records that only a connection is missing for. */
export function hasUnsentEndedJob({ endTimeMsByJobId }, queueItems, positionChunks) {
  const isOfEndedJob = ({ jobId }) => isRecent(endTimeMsByJobId[jobId]);
  return (
    positionChunks.some(isOfEndedJob) || Boolean(selectNextItem(queueItems.filter(isOfEndedJob), new Set()))
  );
}
