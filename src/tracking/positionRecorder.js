import { isCapturedDuringJob } from './activeJobs';
import { createPositionBuffer } from './positionBuffer';
import { createPositionSender } from './positionSender';
import { createPosition, hasCoordinates, selectSamples } from './sampling';

/** The path of one driver's positions during one session: sample, buffer, send. */
export function createPositionRecorder(context, userId) {
  const { serverClock, trackingStore } = context;
  const positionBuffer = createPositionBuffer(context, userId);
  const { flushPositions, stopSending } = createPositionSender(context, positionBuffer);
  const lastSampleByJobId = new Map();

  // A truck at a standstill has no heading, and its marker keeps the previous one.
  function publishPosition(position) {
    const heading = position.heading ?? trackingStore.getState().position?.heading ?? null;
    trackingStore.setState({ position: { ...position, heading } });
  }

  /** Returns one pending write for each sample. */
  function bufferSamples(job, positions) {
    const jobPositions = positions.filter((position) => isCapturedDuringJob(position, job));
    const samples = selectSamples(jobPositions, lastSampleByJobId.get(job.id));
    if (samples.length > 0) lastSampleByJobId.set(job.id, samples.at(-1));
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

  return { loadBuffer: positionBuffer.loadChunks, recordFixes, flushPositions, stopSending };
}
