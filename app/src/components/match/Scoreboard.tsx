import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MatchSets } from '../../domain/matches/types';
import { isSuperTieBreakSet, listPlayedSets } from '../../domain/scoring/matchSets';
import { getOtherTeam } from '../../domain/scoring/score';
import { TEAMS, type SetScore, type Team } from '../../domain/scoring/types';
import { TEAM_COLORS } from '../../theme/teamColors';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Circle } from '../Circle';
import { Row } from '../Layout';
import { RowGroup } from '../RowGroup';

/** Keeps a two-digit score and its superscript within the width of a column. */
const MAX_FONT_SCALE = 1.2;

type ScoreboardProps = MatchSets & { names: Record<Team, string>; isCompact?: boolean };

type SetCell = { count: number; tieBreakPoints: number | undefined; isTrailing: boolean };

/** A row for each team and a column for each set. Its height does not depend on the score. */
export function Scoreboard({ names, isCompact = false, ...matchSets }: ScoreboardProps): ReactNode {
  return (
    <RowGroup>
      {TEAMS.map((team) => {
        const cells = listPlayedSets(matchSets).map((set) => getSetCell(set, team));
        return (
          <Row
            key={team}
            gap={0}
            accessible
            aria-label={[names[team], ...cells.map(describeSetCell)].join(', ')}
            style={isCompact ? styles.compactRow : styles.row}
          >
            <Circle size={9} color={TEAM_COLORS[team]} />
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {names[team]}
            </AppText>
            {cells.map((cell, setIndex) => (
              <SetCellText key={setIndex} {...cell} />
            ))}
          </Row>
        );
      })}
    </RowGroup>
  );
}

function SetCellText({ count, tieBreakPoints, isTrailing }: SetCell): ReactNode {
  const color = isTrailing ? 'secondaryText' : 'text';

  return (
    <Row gap={0} align="flex-start" justify="flex-end" style={styles.cell}>
      <AppText variant="title" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {count}
      </AppText>
      <AppText
        variant="footnote"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.superscript}
      >
        {tieBreakPoints}
      </AppText>
    </Row>
  );
}

/** A super tie-break shows its points. Any other shows those of a team that has not won the set. */
function getSetCell(set: SetScore, team: Team): SetCell {
  const otherTeam = getOtherTeam(team);
  if (set.tieBreak && isSuperTieBreakSet(set)) return getSetCell(set.tieBreak, team);
  return {
    count: set[team],
    tieBreakPoints: set[team] > set[otherTeam] ? undefined : set.tieBreak?.[team],
    isTrailing: set[team] < set[otherTeam],
  };
}

function describeSetCell({ count, tieBreakPoints }: SetCell): string {
  return tieBreakPoints === undefined ? String(count) : `${count} (tie-break ${tieBreakPoints})`;
}

const styles = StyleSheet.create({
  row: { minHeight: 52, marginRight: -spacing.sm },
  compactRow: { minHeight: 40, marginRight: -spacing.sm },
  name: { flex: 1, marginLeft: spacing.sm + 2 },
  cell: { minWidth: 40 },
  superscript: { minWidth: 14, fontWeight: '600' },
});
