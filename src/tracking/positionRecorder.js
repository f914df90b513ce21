import { isCapturedBeforeJob } from './activeJobs';
import { createPosition, hasCoordinates, selectSamples } from './sampling';

const TRACK_DURATION_MS = 12 * 60 * 60 * 1000;

/** Samples one driver's fixes into `positionBuffer`, and publishes them for the driver's own map. */
export function createPositionRecorder({ positionBuffer, progressStore, serverClock, trackingStore }) {
  // A vehicle at a standstill has no heading, and its marker keeps the previous one.
  function publishPosition(position) {
    const heading = position.heading ?? trackingStore.getState().position?.heading ?? null;
    trackingStore.setState({ position: { ...position, heading } });
  }

  function extendTrack(jobId, samples) {
    if (samples.length === 0) return;
    const startTime = new Date(Date.parse(samples.at(-1).at) - TRACK_DURATION_MS).toISOString();
    const track = [
      ...trackingStore.getState().track,
      ...samples.map(({ lat, lng, at }) => ({ jobId, lat, lng, at })),
    ];
    trackingStore.setState({ track: track.filter(({ at }) => at >= startTime) });
  }

  async function loadBuffer() {
    for (const { jobId, positions } of await positionBuffer.loadChunks()) extendTrack(jobId, positions);
    trackingStore.setState({ unsentPositionCount: positionBuffer.countPositions() });
  }

  /** Returns one pending write for each sample. */
  function bufferSamples(job, positions) {
    const { lastSampleByJobId } = progressStore.getState();
    const currentTimeMs = Date.parse(serverClock.getTimestamp());
    const jobPositions = positions.filter((position) => !isCapturedBeforeJob(position, job, currentTimeMs));
    const samples = selectSamples(jobPositions, lastSampleByJobId[job.id]);
    if (samples.length === 0) return [];

    progressStore.setState({ lastSampleByJobId: { ...lastSampleByJobId, [job.id]: samples.at(-1) } });
    extendTrack(job.id, samples);
    return samples.map((sample) => positionBuffer.appendPosition(job.id, sample));
  }

  /** Resolves with the number of samples, once they are stored. */
  async function recordFixes(fixes) {
    serverClock.applyClockCorrection();
    const positions = fixes
      .filter(hasCoordinates)
      .map((fix) => createPosition(fix, serverClock))
      .sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
    if (positions.length === 0) return 0;
    publishPosition(positions.at(-1));

    const writes = trackingStore.getState().activeJobs.flatMap((job) => bufferSamples(job, positions));
    await Promise.all(writes);
    return writes.length;
  }

  return { loadBuffer, recordFixes };
}
