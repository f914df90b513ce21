import { randomUUID } from 'node:crypto';
import { getDistanceKm } from '../../domain/geography/geometry.js';
import { MAX_LANE_TRIP_COUNT } from '../../domain/tracking/lanes.js';
import { SITE_RADIUS_KM } from '../../domain/tracking/routes.js';
import { findMinimum, sumValues } from '../../domain/tracking/statistics.js';
import { joinTracking } from './fields.js';

// A latitude range that contains SITE_RADIUS_KM, for an index. The exact distance is compared afterwards.
const SITE_RADIUS_DEGREES = 0.02;

const EMPTY_LANE = { tripCount: 0, polyline: null, durationSeconds: null, modelId: null, model: null };

function getSiteOffsetsKm(lane, { loading, offloading }) {
  return [
    getDistanceKm(loading, { lat: lane.loadingLat, lng: lane.loadingLng }),
    getDistanceKm(offloading, { lat: lane.offloadingLat, lng: lane.offloadingLng }),
  ];
}

function getLatitudeRange({ lat }) {
  return [lat - SITE_RADIUS_DEGREES, lat + SITE_RADIUS_DEGREES];
}

/** The organisation's nearest lane between the job's sites, without its model, or undefined. It may have no trips. */
export async function findLane(db, job) {
  const lanes = await db('lanes')
    .where({ orgId: job.orgId })
    .whereBetween('loadingLat', getLatitudeRange(job.loading))
    .whereBetween('offloadingLat', getLatitudeRange(job.offloading))
    .select('id', 'tripCount', 'polyline', 'durationSeconds', 'modelId')
    .select('loadingLat', 'loadingLng', 'offloadingLat', 'offloadingLng');
  return findMinimum(
    lanes.filter((lane) => Math.max(...getSiteOffsetsKm(lane, job)) <= SITE_RADIUS_KM),
    (lane) => sumValues(getSiteOffsetsKm(lane, job)),
  );
}

export async function insertLane(db, { orgId, loading, offloading }) {
  const [lane] = await db('lanes')
    .insert({
      orgId,
      loadingLat: loading.lat,
      loadingLng: loading.lng,
      offloadingLat: offloading.lat,
      offloadingLng: offloading.lng,
    })
    .returning('id');
  return lane;
}

/** @param {object | null} lane The result of `buildLane`, or null for a lane without trips. */
export async function updateLane(db, laneId, lane) {
  await db('lanes')
    .where({ id: laneId })
    .update(lane ? { ...lane, modelId: randomUUID() } : EMPTY_LANE);
}

/** For each ID, the model, or null when its lane has been rebuilt since. */
export async function findLaneModelBatch(db, modelIds) {
  const rows = await db('lanes').whereIn('modelId', modelIds).select('modelId', 'model');
  return modelIds.map((modelId) => rows.find((row) => row.modelId === modelId)?.model ?? null);
}

/** The job with its `loadedAt` and `arrivedAt`, each null until the step is recorded. */
export function findJobWithLegTimes(db, jobId) {
  const selectStepTime = (toStatus) =>
    db('statusEvents').where({ jobId, toStatus, newDriverId: null }).select('at');
  return db('jobs')
    .where({ id: jobId })
    .first('id', 'orgId', 'loading', 'offloading', {
      loadedAt: selectStepTime('loaded'),
      arrivedAt: selectStepTime('at_offloading'),
    });
}

/** The organisation's jobs in progress that have no lane yet, and whose sites may be those of `job`. */
export function listJobIdsAwaitingLane(db, job) {
  return db('jobs')
    .modify(joinTracking)
    .where({ orgId: job.orgId, segment: 'in_progress', laneId: null })
    .whereRaw("(loading ->> 'lat')::float8 between ? and ?", getLatitudeRange(job.loading))
    .whereRaw("(offloading ->> 'lat')::float8 between ? and ?", getLatitudeRange(job.offloading))
    .pluck('jobs.id');
}

export async function upsertLaneTrip(db, trip) {
  await db('laneTrips').insert(trip).onConflict('jobId').merge();
}

/** Newest first. */
export function listLaneTripSummaries(db, laneId, arrivalThreshold) {
  return db('laneTrips')
    .where({ laneId })
    .where('arrivedAt', '>', arrivalThreshold)
    .orderBy('arrivedAt', 'desc')
    .limit(MAX_LANE_TRIP_COUNT)
    .pluck('summary');
}

export async function lockLane(transaction, laneId) {
  await transaction('lanes').where({ id: laneId }).forNoKeyUpdate().select('id');
}

/** Returns the IDs of the trips' lanes, sorted, which is their lock order. */
export async function deleteDriverLaneTrips(db, driverId) {
  const rows = await db('laneTrips').where({ driverId }).delete('laneId');
  return [...new Set(rows.map(({ laneId }) => laneId))].sort();
}

export async function listLaneIdsWithExpiredTrips(db, arrivalThreshold) {
  const rows = await db('laneTrips').where('arrivedAt', '<=', arrivalThreshold).distinct('laneId');
  return rows.map(({ laneId }) => laneId);
}

export async function deleteExpiredLaneTrips(db, laneId, arrivalThreshold) {
  await db('laneTrips').where({ laneId }).where('arrivedAt', '<=', arrivalThreshold).delete();
}
