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
 * `<time of its first position>_<job ID>_<unique ID>.jsonl`.
 */
export function createPositionBuffer({ fileStore, generateId }, userId) {
  const directory = `positions/${userId}`;
  // Oldest first.
  let chunks = [];
  const runExclusively = pLimit(1);

  function createChunk(fileName, freeCount) {
    return {
      relativePath: `${directory}/${fileName}`,
      jobId: fileName.split('_')[1],
      freeCount,
      unwrittenPositions: [],
    };
  }

  /** Nothing is appended to a stored chunk, because its last line may be incomplete. */
  async function loadChunks() {
    const fileNames = await fileStore.listFileNames(directory);
    chunks = fileNames.sort().map((fileName) => createChunk(fileName, 0));
  }

  async function writeChunk(chunk) {
    const lines = chunk.unwrittenPositions.map((position) => `${JSON.stringify(position)}\n`);
    await fileStore.appendText(chunk.relativePath, lines.join(''));
    chunk.unwrittenPositions = [];
  }

  async function appendPosition(jobId, position) {
    let chunk = chunks.find((candidate) => candidate.jobId === jobId && candidate.freeCount > 0);
    if (!chunk) {
      chunk = createChunk(
        `${Date.parse(position.at)}_${jobId}_${generateId()}.jsonl`,
        MAX_CHUNK_POSITION_COUNT,
      );
      chunks.push(chunk);
    }
    chunk.freeCount -= 1;
    chunk.unwrittenPositions.push(position);
    // With the phone's storage full, positions stay in memory and are sent from there.
    await writeChunk(chunk).catch(logUnexpectedError);
  }

  async function readPositions(chunk) {
    const text = (await fileStore.readText(chunk.relativePath)) ?? '';
    const storedPositions = text.trimEnd().split('\n').map(parseLine).filter(Boolean);
    return [...storedPositions, ...chunk.unwrittenPositions];
  }

  /** Positions appended after the first `sentCount` move to a new chunk. */
  async function removeChunk(chunk, sentCount) {
    chunk.freeCount = 0;
    const unsentPositions = (await readPositions(chunk)).slice(sentCount);
    for (const position of unsentPositions) await appendPosition(chunk.jobId, position);
    chunks = chunks.filter((candidate) => candidate !== chunk);
    await fileStore.removeFile(chunk.relativePath);
  }

  return {
    loadChunks: () => runExclusively(loadChunks),
    appendPosition: (jobId, position) => runExclusively(() => appendPosition(jobId, position)),
    readPositions: (chunk) => runExclusively(() => readPositions(chunk)),
    removeChunk: (chunk, sentCount) => runExclusively(() => removeChunk(chunk, sentCount)),
    listChunks: () => chunks,
  };
}
