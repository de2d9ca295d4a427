import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getMatchDate } from '../../domain/matches/lifecycle';
import type { Match } from '../../domain/matches/types';
import { formatMatchScore } from '../../domain/scoring/scoreText';
import { formatRelativeDay } from '../../format/dates';
import { useToday } from '../../hooks/useClock';
import { useTeamNames } from '../../hooks/useTeamNames';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { useTabNavigation } from '../../navigation/types';
import { GUTTER } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Pill } from '../Pill';
import { MatchSymbol } from './MatchSymbol';

type MatchProps = { match: Match };

/** A match in any list. It opens Match Detail. */
export const MatchCard = memo(function MatchCard({ match }: MatchProps): ReactNode {
  const navigation = useTabNavigation();
  const today = useToday();
  const names = useTeamNames(match);

  return (
    <Card
      onPress={() => navigation.navigate('MatchDetail', { matchId: match.id })}
      style={styles.card}
    >
      <Row gap={GUTTER}>
        <MatchSymbol match={match} />
        <Column fill gap={0}>
          <Row wrap justify="space-between" style={styles.headline}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {names.them}
            </AppText>
            <StatusText match={match} />
          </Row>
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {formatRelativeDay(getMatchDate(match), today)}
            {names.partner !== null && ` · with ${names.partner}`}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
});

function StatusText({ match }: MatchProps): ReactNode {
  const { formatTime } = useTimeFormat();

  switch (match.status) {
    case 'completed':
      return <AppText variant="bodyStrong">{formatMatchScore(match)}</AppText>;
    case 'planned':
      return <AppText variant="bodyStrong">{formatTime(new Date(match.startAt))}</AppText>;
    case 'live':
      return <Pill label="Live" tone="accent" />;
    case 'abandoned':
      return <Pill label="Abandoned" />;
  }
}

const styles = StyleSheet.create({
  card: { paddingVertical: GUTTER },
  headline: { rowGap: 0 },
});
