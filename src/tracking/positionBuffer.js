import pLimit from 'p-limit';
import { logUnexpectedError } from '../utils/logging';

// About 12 KB, which a slow connection uploads within the request timeout.
export const MAX_CHUNK_POSITION_COUNT = 100;

/** Returns null for the incomplete line that an interrupted write leaves. */
function parseLine(line) {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

/**
 * One user's unsent positions. A chunk is one job's batch: a file with one JSON position a line, named
 * `<time of its first position>_<job ID>_<unique ID>.jsonl`. No position is appended to a chunk that `isClosed`.
 */
export function createPositionBuffer({ fileStore, generateId }, userId, isClosed = () => false) {
  const directory = `positions/${userId}`;
  // Oldest first.
  let chunks = [];
  const runExclusively = pLimit(1);

  function createChunk(fileName) {
    return {
      relativePath: `${directory}/${fileName}`,
      jobId: fileName.split('_')[1],
      positionCount: 0,
      unwrittenPositions: [],
    };
  }

  /** Resolves with `{ jobId, positions }` of each stored chunk. */
  async function loadChunks() {
    chunks = (await fileStore.listFileNames(directory)).sort().map(createChunk);
    const batches = [];
    for (const chunk of chunks) {
      const positions = (await readPositions(chunk).catch(logUnexpectedError)) ?? [];
      chunk.positionCount = positions.length;
      batches.push({ jobId: chunk.jobId, positions });
    }
    return batches;
  }

  async function writeChunk(chunk) {
    const lines = chunk.unwrittenPositions.map((position) => JSON.stringify(position));
    // The first line break ends a line that an interrupted write may have left incomplete.
    await fileStore.appendText(chunk.relativePath, `\n${lines.join('\n')}\n`);
    chunk.unwrittenPositions = [];
  }

  async function appendPosition(jobId, position) {
    let chunk = chunks.find(
      (candidate) =>
        candidate.jobId === jobId &&
        candidate.positionCount < MAX_CHUNK_POSITION_COUNT &&
        !isClosed(candidate),
    );
    if (!chunk) {
      chunk = createChunk(`${Date.parse(position.at)}_${jobId}_${generateId()}.jsonl`);
      chunks.push(chunk);
    }
    chunk.positionCount += 1;
    chunk.unwrittenPositions.push(position);
    // With the phone's storage full, positions stay in memory and are sent from there.
    await writeChunk(chunk).catch(logUnexpectedError);
  }

  async function readPositions(chunk) {
    const text = (await fileStore.readText(chunk.relativePath)) ?? '';
    const storedPositions = text.split('\n').map(parseLine).filter(Boolean);
    return [...storedPositions, ...chunk.unwrittenPositions];
  }

  /** Positions appended after the first `sentCount` move to a new chunk. */
  async function removeChunk(chunk, sentCount) {
    const unsentPositions = (await readPositions(chunk)).slice(sentCount);
    chunks = chunks.filter((candidate) => candidate !== chunk);
    for (const position of unsentPositions) await appendPosition(chunk.jobId, position);
    await fileStore.removeFile(chunk.relativePath);
  }

  return {
    loadChunks: () => runExclusively(loadChunks),
    appendPosition: (jobId, position) => runExclusively(() => appendPosition(jobId, position)),
    readPositions: (chunk) => runExclusively(() => readPositions(chunk)),
    removeChunk: (chunk, sentCount) => runExclusively(() => removeChunk(chunk, sentCount)),
    listChunks: () => chunks,
    countPositions: () => chunks.reduce((count, chunk) => count + chunk.positionCount, 0),
  };
}
