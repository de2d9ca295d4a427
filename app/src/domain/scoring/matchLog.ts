import type { MatchLog, Shot, ShotOutcome, ShotType, Team } from './types';

/** A shot with its index in `MatchLog.shots`, which `removeShot` takes. */
export type IndexedShot = Shot & { shotIndex: number };

export function createEmptyLog(): MatchLog {
  return { firstServingTeam: null, points: [], shots: [] };
}

export function setFirstServingTeam(log: MatchLog, firstServingTeam: Team | null): MatchLog {
  return { ...log, firstServingTeam };
}

export function addPoint(log: MatchLog, winner: Team, timestampMs: number): MatchLog {
  return { ...log, points: [...log.points, { winner, timestampMs }] };
}

/** Removes the last point together with its shots. */
export function undoPoint(log: MatchLog): MatchLog {
  if (log.points.length === 0) return log;
  const points = log.points.slice(0, -1);
  return { ...log, points, shots: log.shots.filter((shot) => shot.pointIndex < points.length) };
}

/** Tags a shot in play on the point just scored, or on the first point while none is scored. */
export function addShot(log: MatchLog, type: ShotType): MatchLog {
  const shot: Shot = { pointIndex: getCurrentPointIndex(log), type, outcome: 'inPlay' };
  return { ...log, shots: [...log.shots, shot] };
}

/** Sets `outcome` on the current point's newest tag; a tag that has it goes back to in play. */
export function toggleShotOutcome(
  log: MatchLog,
  outcome: Exclude<ShotOutcome, 'inPlay'>,
): MatchLog {
  const newestShot = log.shots.at(-1);
  if (newestShot?.pointIndex !== getCurrentPointIndex(log)) return log;
  const nextOutcome = newestShot.outcome === outcome ? 'inPlay' : outcome;
  return { ...log, shots: [...log.shots.slice(0, -1), { ...newestShot, outcome: nextOutcome }] };
}

export function removeShot(log: MatchLog, shotIndex: number): MatchLog {
  return { ...log, shots: log.shots.filter((_shot, index) => index !== shotIndex) };
}

/** Returns the tags of the point that `addShot` adds to, oldest first. */
export function getCurrentPointShots(log: MatchLog): IndexedShot[] {
  const pointIndex = getCurrentPointIndex(log);
  return log.shots.flatMap((shot, shotIndex) =>
    shot.pointIndex === pointIndex ? [{ ...shot, shotIndex }] : [],
  );
}

function getCurrentPointIndex(log: MatchLog): number {
  return Math.max(0, log.points.length - 1);
}
