import { isCapturedDuringJob } from './activeJobs';
import { createPosition, hasCoordinates, selectSamples } from './sampling';

const TRACK_DURATION_MS = 12 * 60 * 60 * 1000;
// 12 hours of driving are about 3,500 samples.
const MAX_RESTORED_CHUNK_COUNT = 40;

/** The path of one driver's positions during one session: sample, buffer, send. */
export function createPositionRecorder({ positionBuffer, positionSender, serverClock, trackingStore }) {
  const { flushPositions, stopSending } = positionSender;
  const lastSampleByJobId = new Map();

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
    await positionBuffer.loadChunks();
    for (const chunk of positionBuffer.listChunks().slice(-MAX_RESTORED_CHUNK_COUNT)) {
      extendTrack(chunk.jobId, await positionBuffer.readPositions(chunk));
    }
  }

  /** Returns one pending write for each sample. */
  function bufferSamples(job, positions) {
    const jobPositions = positions.filter((position) => isCapturedDuringJob(position, job));
    const samples = selectSamples(jobPositions, lastSampleByJobId.get(job.id));
    if (samples.length > 0) lastSampleByJobId.set(job.id, samples.at(-1));
    extendTrack(job.id, samples);
    return samples.map((sample) => positionBuffer.appendPosition(job.id, sample));
  }

  async function recordFixes(fixes) {
    const positions = fixes
      .filter(hasCoordinates)
      .map((fix) => createPosition(fix, serverClock))
      .sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
    if (positions.length === 0) return;
    publishPosition(positions.at(-1));

    const writes = trackingStore.getState().activeJobs.flatMap((job) => bufferSamples(job, positions));
    if (writes.length === 0) return;
    await Promise.all(writes);
    await flushPositions();
  }

  return { loadBuffer, recordFixes, flushPositions, stopSending };
}
