export const TEAMS = ['us', 'them'] as const;
export type Team = (typeof TEAMS)[number];

export const DEUCE_RULES = ['advantage', 'goldenPoint', 'starPoint'] as const;
export type DeuceRule = (typeof DEUCE_RULES)[number];

export const FINAL_SET_FORMATS = ['full', 'superTieBreak'] as const;
export type FinalSetFormat = (typeof FINAL_SET_FORMATS)[number];

/** Every match is best of 3 sets with a tie-break at 6–6; these are the rules that vary. */
export type MatchFormat = { deuceRule: DeuceRule; finalSetFormat: FinalSetFormat };

export type TeamCounts = Record<Team, number>;

/** Games of one set. A super tie-break is a 1–0 set with its points in `tieBreak`. */
export type SetScore = TeamCounts & { tieBreak?: TeamCounts };

export const SHOT_TYPES = [
  'forehand',
  'backhand',
  'volley',
  'smash',
  'bandeja',
  'lob',
  'serve',
] as const;
export type ShotType = (typeof SHOT_TYPES)[number];

export const SHOT_OUTCOMES = ['winner', 'error', 'inPlay'] as const;
export type ShotOutcome = (typeof SHOT_OUTCOMES)[number];

/** One of the player's own shots. `pointIndex` is an index into `MatchLog.points`. */
export type Shot = { pointIndex: number; type: ShotType; outcome: ShotOutcome };

export type PointEvent = { winner: Team; timestampMs: number };

export type MatchLog = { firstServingTeam: Team | null; points: PointEvent[]; shots: Shot[] };
