import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  abandonMatch,
  completeScoredMatch,
  reopenMatch,
  startMatch,
} from '../domain/matches/lifecycle';
import type { Match, MatchResult, PlannedMatch } from '../domain/matches/types';
import { addPoint, createEmptyLog } from '../domain/scoring/matchLog';
import { getResultFromSets } from '../domain/scoring/matchSets';
import { replayLog } from '../domain/scoring/replayLog';
import type { MatchLog, Team } from '../domain/scoring/types';
import type { Clock } from '../services/types';
import type { RecordStorage } from '../storage/recordStorage';
import type { CollectionStores } from './loadStores';

/** `matchId` stays set after the winning point, until `close`, so that the point can be undone. */
type LiveMatchState = { matchId: string | null; log: MatchLog };

export type LiveMatchStore = StoreApi<LiveMatchState> & {
  /** Does nothing while another match is live. */
  start(match: PlannedMatch): void;
  scorePoint(winner: Team): void;
  editLog(edit: (log: MatchLog) => MatchLog): void;
  finish(result: MatchResult): void;
  discard(): void;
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
  const store = createStore<LiveMatchState>(() => ({ matchId: null, log: createEmptyLog() }));

  function getMatch(): Match | undefined {
    const { matchId } = store.getState();
    return matchId === null ? undefined : collections.match.getById(matchId);
  }

  function saveCompletedMatch(match: Match, result: MatchResult): void {
    const { log } = store.getState();
    collections.match.save(completeScoredMatch(match, log, result, collections.mate.getAll()));
  }

  function completeIfDecided(match: Match): void {
    const score = replayLog(match.format, store.getState().log);
    if (score.matchWinner) saveCompletedMatch(match, getResultFromSets(score.sets));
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
    store.setState(store.getInitialState());
  }

  const storedMatch = collections.match.getAll().find((match) => match.status === 'live');
  if (storedMatch) {
    const log = (await recordStorage.readRecord('matchLog', storedMatch.id)) ?? createEmptyLog();
    store.setState({ matchId: storedMatch.id, log });
    completeIfDecided(storedMatch);
  }

  return {
    ...store,
    editLog,
    close: closeMatch,
    start(match) {
      if (getMatch()?.status === 'live') return;
      collections.match.save(startMatch(match, clock.getNow()));
      store.setState({ matchId: match.id, log: createEmptyLog() });
    },
    scorePoint(winner) {
      if (getMatch()?.status !== 'live') return;
      editLog((log) => addPoint(log, winner, clock.getNow().getTime()));
    },
    finish(result) {
      const match = getMatch();
      if (match) saveCompletedMatch(match, result);
      closeMatch();
    },
    discard() {
      const match = getMatch();
      if (match) collections.match.save(abandonMatch(match, store.getState().log));
      closeMatch();
    },
  };
}
