import type { CompletedMatch } from '../domain/matches/types';
import { computeMatchFlow, type MatchFlow } from '../domain/statistics/matchFlow';
import { useMatchLog } from './useMatchLog';

type MatchFlowState =
  | Exclude<ReturnType<typeof useMatchLog>, { status: 'loaded' }>
  | { status: 'loaded'; flow: MatchFlow };

/** The momentum and games of a match. A log without a point counts as missing. */
export function useMatchFlow({ id, format }: CompletedMatch): MatchFlowState {
  const logState = useMatchLog(id);
  if (logState.status !== 'loaded') return logState;
  if (logState.log.points.length === 0) return { status: 'missing' };
  return { status: 'loaded', flow: computeMatchFlow(format, logState.log) };
}
