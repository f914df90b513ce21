import { OverloadError } from '../domain/errors.js';

const POSITIONS_URL_PATTERN = /\/jobs\/[^/?]+\/positions\/?(\?|$)/i;
// About 12 positions. A larger body is the backlog of a phone that was offline.
const MAX_LIVE_BODY_BYTES = 2048;
// Larger batches are cheaper, but lengthen each turn of the event loop. So the lower `yieldingCount` applies for
// YIELD_DURATION_MS after each request or socket event that a user may be waiting for.
// A refusal costs almost half as much as a live request, so those wait long: that keeps each connection from sending
// another. Beyond `maxWaitingCount`, a request is refused at once.
const LIVE_LIMITS = { maxRunningCount: 256, yieldingCount: 64, maxWaitingCount: 25_000, maxWaitMs: 5000 };
const BACKLOG_LIMITS = { maxRunningCount: 48, yieldingCount: 6, maxWaitingCount: 1000, maxWaitMs: 250 };
const YIELD_DURATION_MS = 250;
const MAX_UNSHED_COUNT = 64;
// A request whose body is still arriving after this time costs no CPU, so it gives up its slot.
const BODY_ARRIVAL_TIMEOUT_MS = 100;
const MAX_PAUSE_MS = 20;
const RETRY_AFTER_SECONDS = 5;
const LOG_INTERVAL_MS = 10_000;
const OVERLOAD_BODY = JSON.stringify(
  new OverloadError('The server has more position requests than it can process'),
);

/** Starts requests in order of arrival. `shedRequest(response)` returns whether it has refused a surplus one. */
function createAdmissionQueue(
  { maxRunningCount, yieldingCount, maxWaitingCount, maxWaitMs },
  { isPaused, isYielding, shedRequest },
) {
  const waitingEntries = new Set();
  // A Set of the running requests would keep them alive until a full garbage collection.
  let runningCount = 0;

  function hasFreeSlot() {
    return runningCount < (isYielding() ? yieldingCount : maxRunningCount) && !isPaused();
  }

  function startRequest(request, response, next) {
    const timer = setTimeout(releaseSlowSender, BODY_ARRIVAL_TIMEOUT_MS);

    function releaseSlot() {
      clearTimeout(timer);
      response.off('close', releaseSlot);
      runningCount -= 1;
      startWaitingRequests();
    }

    function releaseSlowSender() {
      // `readableFlowing` means that the body parser is waiting for data.
      if (request.readableFlowing && !request.complete) releaseSlot();
      else timer.refresh();
    }

    runningCount += 1;
    response.on('close', releaseSlot);
    next();
  }

  function removeEntry(entry) {
    clearTimeout(entry.timer);
    waitingEntries.delete(entry);
  }

  function startWaitingRequests() {
    for (const entry of waitingEntries) {
      if (!hasFreeSlot()) return;
      removeEntry(entry);
      startRequest(entry.request, entry.response, entry.next);
    }
  }

  function expireEntry(entry) {
    if (shedRequest(entry.response)) removeEntry(entry);
    else entry.timer.refresh();
  }

  function addRequest(request, response, next) {
    startWaitingRequests();
    if (hasFreeSlot()) return startRequest(request, response, next);
    if (waitingEntries.size >= maxWaitingCount && shedRequest(response)) return;

    const entry = { request, response, next, timer: null };
    entry.timer = setTimeout(expireEntry, maxWaitMs, entry);
    waitingEntries.add(entry);
    response.on('close', () => removeEntry(entry));
  }

  return { addRequest, startWaitingRequests, countRequests: () => runningCount + waitingEntries.size };
}

/**
 * Limits position requests before they are authenticated or parsed, and refuses the surplus with 503. No other request
 * is shed: a phone keeps its positions and sends them again, and no user waits for them.
 */
export function createLoadShedder({ logger, metrics }) {
  const queueOptions = { isPaused: () => pendingResumption !== null, isYielding, shedRequest };
  const liveQueue = createAdmissionQueue(LIVE_LIMITS, queueOptions);
  const backlogQueue = createAdmissionQueue(BACKLOG_LIMITS, queueOptions);
  let pendingResumption = null;
  let pauseStartMs = 0;
  let yieldEndMs = 0;
  let nextLogTimeMs = 0;

  function isYielding() {
    return performance.now() < yieldEndMs;
  }

  function startYielding() {
    yieldEndMs = performance.now() + YIELD_DURATION_MS;
  }

  /** Returns whether it has responded. It throws no error, whose stack trace and log line would add to the load. */
  function shedRequest(response) {
    if (liveQueue.countRequests() + backlogQueue.countRequests() <= MAX_UNSHED_COUNT) return false;

    response.writeHead(503, {
      'Content-Type': 'application/json',
      'Content-Length': OVERLOAD_BODY.length,
      'Retry-After': RETRY_AFTER_SECONDS,
    });
    response.end(OVERLOAD_BODY);
    metrics.shedRequests.inc();
    if (performance.now() >= nextLogTimeMs) {
      nextLogTimeMs = performance.now() + LOG_INTERVAL_MS;
      logger.warn('Shedding position requests');
    }
    return true;
  }

  /** Precedes Express, so that a refused request costs no routing. */
  function admitRequest(request, response, next) {
    if (request.method !== 'POST' || !POSITIONS_URL_PATTERN.test(request.url)) {
      startYielding();
      return next();
    }
    const isLive = Number(request.headers['content-length']) <= MAX_LIVE_BODY_BYTES;
    (isLive ? liveQueue : backlogQueue).addRequest(request, response, next);
  }

  function resumeAdmission() {
    pendingResumption = null;
    liveQueue.startWaitingRequests();
    backlogQueue.startWaitingRequests();
  }

  /**
   * Node accepts one connection for each turn of the event loop, so long turns would leave new clients waiting for
   * seconds. After a connection, no position request starts until a whole turn has passed without another, or for
   * MAX_PAUSE_MS.
   */
  function pauseAdmission() {
    if (pendingResumption === null) pauseStartMs = performance.now();
    clearImmediate(pendingResumption);
    if (performance.now() - pauseStartMs > MAX_PAUSE_MS) return resumeAdmission();
    pendingResumption = setImmediate(() => {
      pendingResumption = setImmediate(resumeAdmission);
    });
  }

  return { admitRequest, pauseAdmission, startYielding };
}
