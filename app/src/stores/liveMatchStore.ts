import { maxBy } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  abandonMatch,
  completeScoredMatch,
  reopenMatch,
  revertToPlanned,
  startMatch,
} from '../domain/matches/lifecycle';
import type { LiveMatch, Match, MatchResult, PlannedMatch } from '../domain/matches/types';
import { addPoint, createEmptyLog } from '../domain/scoring/matchLog';
import { getResultFromSets } from '../domain/scoring/matchSets';
import { replayLog } from '../domain/scoring/replayLog';
import type { MatchLog, Team } from '../domain/scoring/types';
import type { Clock } from '../services/types';
import type { RecordStorage } from '../storage/recordStorage';
import type { CollectionStores } from './loadStores';

type LiveMatchState = {
  /** Stays set after the winning point, until `close`, so that the point can be undone. */
  matchId: string | null;
  log: MatchLog;
};

export type LiveMatchStore = StoreApi<LiveMatchState> & {
  /** Tells whether a match is open and not yet decided. */
  isInProgress(): boolean;
  /** Does nothing while a match is in progress. */
  start(match: PlannedMatch): void;
  /** Opens a match that is stored as live. Does nothing while a match is in progress. */
  resume(match: LiveMatch): Promise<void>;
  scorePoint(winner: Team): void;
  editLog(edit: (log: MatchLog) => MatchLog): void;
  finish(result: MatchResult): void;
  discard(): void;
  /** Makes the match planned again. Does nothing once it has a point. */
  cancelStart(): void;
  /** Does nothing while the match is in progress. */
  close(): void;
};

/**
 * A log is written only while its match is stored as live, and loading completes a live match whose
 * log has a winner. The records are therefore consistent after an exit between any two writes.
 */
export async function loadLiveMatchStore(
  collections: CollectionStores,
  recordStorage: RecordStorage,
  clock: Clock,
): Promise<LiveMatchStore> {
  const store = createLiveMatchStore(collections, recordStorage, clock);
  // An imported backup can add a second live match.
  const liveMatches = collections.match.getAll().filter((match) => match.status === 'live');
  const latestMatch = maxBy(liveMatches, (match) => Date.parse(match.startAt));
  if (latestMatch) await store.resume(latestMatch);
  store.close();
  return store;
}

function createLiveMatchStore(
  collections: CollectionStores,
  recordStorage: RecordStorage,
  clock: Clock,
): LiveMatchStore {
  const store = createStore<LiveMatchState>(() => ({ matchId: null, log: createEmptyLog() }));

  function getMatch(): Match | undefined {
    const { matchId } = store.getState();
    return matchId === null ? undefined : collections.match.getById(matchId);
  }

  function isInProgress(): boolean {
    return getMatch()?.status === 'live';
  }

  function createCompletedMatch(match: Match, result: MatchResult): Match {
    return completeScoredMatch(match, store.getState().log, result, collections.mate.getAll());
  }

  function completeIfDecided(match: Match): void {
    const { matchWinner, sets } = replayLog(match.format, store.getState().log);
    if (matchWinner) collections.match.save(createCompletedMatch(match, getResultFromSets(sets)));
  }

  function editLog(edit: (log: MatchLog) => MatchLog): void {
    const match = getMatch();
    const log = edit(store.getState().log);
    if (!match || log === store.getState().log) return;

    if (match.status !== 'live') collections.match.save(reopenMatch(match));
    recordStorage.writeRecord('matchLog', { ...log, id: match.id });
    store.setState({ log });
    completeIfDecided(match);
  }

  function closeMatch(): void {
    if (!isInProgress()) store.setState(store.getInitialState());
  }

  function endMatch(createEndedMatch: (match: LiveMatch) => Match): void {
    const match = getMatch();
    if (match?.status === 'live') collections.match.save(createEndedMatch(match));
    closeMatch();
  }

  return {
    ...store,
    isInProgress,
    editLog,
    close: closeMatch,
    start(match) {
      if (isInProgress()) return;
      collections.match.save(startMatch(match, clock.getNow()));
      store.setState({ matchId: match.id, log: createEmptyLog() });
    },
    async resume(match) {
      const log = (await recordStorage.readRecord('matchLog', match.id)) ?? createEmptyLog();
      if (isInProgress()) return;
      store.setState({ matchId: match.id, log });
      completeIfDecided(match);
    },
    scorePoint(winner) {
      if (isInProgress()) editLog((log) => addPoint(log, winner, clock.getNow().getTime()));
    },
    finish: (result) => endMatch((match) => createCompletedMatch(match, result)),
    discard: () => endMatch((match) => abandonMatch(match, store.getState().log)),
    cancelStart() {
      const { matchId, log } = store.getState();
      if (matchId === null || log.points.length > 0) return;
      recordStorage.removeRecord('matchLog', matchId);
      endMatch(revertToPlanned);
    },
  };
}
