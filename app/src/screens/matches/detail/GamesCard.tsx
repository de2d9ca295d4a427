import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Column, Row } from '../../../components/Layout';
import { StatCard } from '../../../components/stats/StatCard';
import { formatCounts } from '../../../domain/scoring/scoreText';
import type { PlayedGame, SetFlow } from '../../../domain/statistics/matchFlow';
import { describeGame, getServeOutcomeLabel } from '../../../format/matchFlowLabels';
import { TEAM_COLORS } from '../../../theme/teamColors';
import { useTheme } from '../../../theme/ThemeContext';
import { radius, spacing } from '../../../theme/tokens';

const UNKNOWN_SERVER_MESSAGE =
  'This match has no serve or break figures. To get them, say who serves first when you score.';

export function GamesCard({ sets }: { sets: SetFlow[] }): ReactNode {
  // Only the last set can be without a finished game, so the set numbers are unaffected.
  const setsWithGames = sets.filter((set) => set.games.length > 0);
  if (setsWithGames.length === 0) return null;
  const isServerKnown = sets.some((set) => set.games.some((game) => game.servingTeam !== null));

  return (
    <StatCard
      title="Game by Game"
      explanation="Each tile is the score after a game: a hold if the serving pair won it, and a break if the receiving pair did."
      footnote={isServerKnown ? undefined : UNKNOWN_SERVER_MESSAGE}
    >
      {setsWithGames.map((set, setIndex) => (
        <Column key={set.startIndex}>
          <AppText variant="captionStrong">Set {setIndex + 1}</AppText>
          <Row wrap gap={spacing.xs} align="stretch">
            {set.games.map((game) => (
              <GameTile key={formatCounts(game.games)} game={game} />
            ))}
          </Row>
        </Column>
      ))}
    </StatCard>
  );
}

function GameTile({ game }: { game: PlayedGame }): ReactNode {
  const { colors } = useTheme();
  const teamColor = TEAM_COLORS[game.winner];
  const backgroundColor = game.isBreak ? colors[teamColor] : colors[`${teamColor}Tint`];
  const textColor = game.isBreak ? 'onAccent' : teamColor;
  const caption = game.tieBreak
    ? `Tie-break ${formatCounts(game.tieBreak)}`
    : getServeOutcomeLabel(game);

  return (
    <Column
      gap={0}
      align="center"
      justify="center"
      accessible
      aria-label={describeGame(game)}
      style={[styles.tile, { backgroundColor }]}
    >
      <AppText variant="captionStrong" color={textColor}>
        {formatCounts(game.games)}
      </AppText>
      {caption !== null && (
        <AppText variant="footnote" color={textColor}>
          {caption}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 42, padding: spacing.xs, borderRadius: radius.sm },
});
