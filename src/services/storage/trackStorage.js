import pLimit from 'p-limit';
import { createEmitter } from '../emitter';
import { decodeTrackChunk, encodeTrackChunk } from './trackChunk';

/** @typedef {{userId: string, deskId: string, visitId: string}} TrackId */

const POINTS_PER_CHUNK = 200;
const ACTIVE_TRACK_KEY = 'activeTrack';

function getOwnerPrefix({ userId, deskId }) {
  return `track:${userId}:${deskId}:`;
}

function getTrackPrefix(trackId) {
  return `${getOwnerPrefix(trackId)}${trackId.visitId}:`;
}

/**
 * Stores GPS points in chunks, so that a new point rewrites only the last chunk. The background task and
 * the app share one instance, which runs their calls one at a time.
 */
export function createTrackStorage(keyValueStorage, logger) {
  const runExclusive = pLimit(1);
  const appendedBatches = createEmitter();
  let openChunk = null;

  async function listKeySuffixes(prefix) {
    const keys = await keyValueStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  async function listChunkIndexes(prefix) {
    const suffixes = await listKeySuffixes(prefix);
    return suffixes.map(Number).sort((first, second) => first - second);
  }

  async function readActiveTrack() {
    return JSON.parse(await keyValueStorage.getItem(ACTIVE_TRACK_KEY));
  }

  // After a restart a new chunk is opened, so that points already stored are never rewritten.
  async function createNextChunk(prefix) {
    const indexes = await listChunkIndexes(prefix);
    return { prefix, index: Math.max(-1, ...indexes) + 1, points: [] };
  }

  // Points leave memory only after their write succeeds, so the next append repeats a failed write.
  async function writeOpenChunk() {
    while (openChunk.points.length > 0) {
      const points = openChunk.points.slice(0, POINTS_PER_CHUNK);
      await keyValueStorage.setItem(`${openChunk.prefix}${openChunk.index}`, encodeTrackChunk(points));
      if (points.length < POINTS_PER_CHUNK) return;
      openChunk = { ...openChunk, index: openChunk.index + 1, points: openChunk.points.slice(POINTS_PER_CHUNK) };
    }
  }

  async function appendPoints(points) {
    const trackId = await readActiveTrack();
    if (!trackId) return false;
    const prefix = getTrackPrefix(trackId);
    if (openChunk?.prefix !== prefix) openChunk = await createNextChunk(prefix);
    openChunk.points = openChunk.points.concat(points);
    appendedBatches.emit({ visitId: trackId.visitId, points });
    await writeOpenChunk();
    return true;
  }

  async function readPoints(trackId) {
    const prefix = getTrackPrefix(trackId);
    const currentChunk = openChunk?.prefix === prefix ? openChunk : null;
    const indexes = (await listChunkIndexes(prefix)).filter((index) => index !== currentChunk?.index);
    const entries = indexes.length > 0 ? await keyValueStorage.multiGet(indexes.map((index) => prefix + index)) : [];
    return entries.flatMap(([, value]) => decodeTrackChunk(value, logger)).concat(currentChunk?.points ?? []);
  }

  async function copyTrack(sourceId, targetId) {
    const points = await readPoints(sourceId);
    openChunk = { ...(await createNextChunk(getTrackPrefix(targetId))), points };
    await writeOpenChunk();
  }

  async function deleteTrack(trackId) {
    const prefix = getTrackPrefix(trackId);
    if (openChunk?.prefix === prefix) openChunk = null;
    const indexes = await listChunkIndexes(prefix);
    if (indexes.length > 0) await keyValueStorage.multiRemove(indexes.map((index) => prefix + index));
  }

  async function listVisitIds(owner) {
    const suffixes = await listKeySuffixes(getOwnerPrefix(owner));
    return [...new Set(suffixes.map((suffix) => suffix.split(':')[0]))];
  }

  return {
    /** @param {TrackId} trackId The track that receives new points, also in a headless launch. */
    setActiveTrack: (trackId) => runExclusive(() => keyValueStorage.setItem(ACTIVE_TRACK_KEY, JSON.stringify(trackId))),
    clearActiveTrack: () => runExclusive(() => keyValueStorage.removeItem(ACTIVE_TRACK_KEY)),
    /** Appends to the active track. Resolves to false, storing nothing, when there is none. */
    appendPoints: (points) => runExclusive(appendPoints, points),
    /** @param {TrackId} trackId */
    readPoints: (trackId) => runExclusive(readPoints, trackId),
    /** Gives a visit that replaces a refused one the points driven so far. */
    copyTrack: (sourceId, targetId) => runExclusive(copyTrack, sourceId, targetId),
    /** @param {TrackId} trackId */
    deleteTrack: (trackId) => runExclusive(deleteTrack, trackId),
    /** @param {{userId: string, deskId: string}} owner */
    listVisitIds: (owner) => runExclusive(listVisitIds, owner),
    /** Calls `listener({visitId, points})` for each appended batch. Returns the unsubscribe function. */
    subscribe: appendedBatches.subscribe,
  };
}
