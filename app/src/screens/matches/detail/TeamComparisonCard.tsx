import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { StatCard } from '../../../components/stats/StatCard';
import type { CompletedMatch } from '../../../domain/matches/types';
import { TEAMS, type Team } from '../../../domain/scoring/types';
import {
  compareSetScores,
  compareTeams,
  type TeamComparisonRow,
} from '../../../domain/statistics/teamComparison';
import { TEAM_COLORS } from '../../../theme/teamColors';
import { spacing } from '../../../theme/tokens';

export function TeamComparisonCard({ match }: { match: CompletedMatch }): ReactNode {
  const rows = match.summary ? compareTeams(match.summary) : compareSetScores(match);
  if (rows.length === 0) return null;

  return (
    <StatCard
      title="Us and Them"
      explanation="Your pair is on the left and theirs on the right, and a figure such as 4/9 means 4 won out of 9 chances."
    >
      {rows.map((row) => (
        <ComparisonBar key={row.label} row={row} />
      ))}
    </StatCard>
  );
}

function ComparisonBar({ row }: { row: TeamComparisonRow }): ReactNode {
  const scoringTeams = TEAMS.filter((team) => row[team].wonCount > 0);

  function formatValue(team: Team, separator: string): string {
    const { wonCount, totalCount } = row[team];
    return row.hasSharedTotal ? String(wonCount) : `${wonCount}${separator}${totalCount}`;
  }

  return (
    <Column
      gap={spacing.xs}
      accessible
      aria-label={`${row.label}: us ${formatValue('us', ' of ')}, them ${formatValue('them', ' of ')}`}
    >
      <Row>
        <AppText variant="bodyStrong" style={styles.value}>
          {formatValue('us', '/')}
        </AppText>
        <AppText variant="caption" color="secondaryText" align="center" style={styles.label}>
          {row.label}
        </AppText>
        <AppText variant="bodyStrong" align="right" style={styles.value}>
          {formatValue('them', '/')}
        </AppText>
      </Row>
      {scoringTeams.length === 0 ? (
        <ProgressBar ratio={null} />
      ) : (
        <Row gap={3}>
          {scoringTeams.map((team) => (
            <View key={team} style={{ flex: (100 * row[team].wonCount) / row[team].totalCount }}>
              <ProgressBar ratio={1} color={TEAM_COLORS[team]} />
            </View>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 48 },
  label: { flex: 1 },
});
