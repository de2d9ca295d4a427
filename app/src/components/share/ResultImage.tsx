import { format } from 'date-fns';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { parseLocalDate } from '../../domain/calendar/localDate';
import type { CompletedMatch } from '../../domain/matches/types';
import { SETS_TO_WIN } from '../../domain/scoring/score';
import { formatMatchScore } from '../../domain/scoring/scoreText';
import { MATCH_TYPE_LABELS, RESULT_LABELS } from '../../format/matchLabels';
import { listResultFigures } from '../../format/resultFigures';
import { useMatchFlow } from '../../hooks/useMatchFlow';
import { useTeamNames } from '../../hooks/useTeamNames';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { BrandMark } from '../BrandMark';
import { MomentumChart } from '../charts/MomentumChart';
import { Divider } from '../Divider';
import { FigureRow } from '../FigureRow';
import { Column, Row } from '../Layout';

const CHART_HEIGHT = 64;
const SET_GAP_RATIO = 0.4;

export function ResultImage({ match }: { match: CompletedMatch }): ReactNode {
  const { colors } = useTheme();
  const names = useTeamNames(match);
  const flowState = useMatchFlow(match);
  const isWin = match.result === 'win';

  return (
    <LinearGradient
      colors={[isWin ? colors.accentTint : colors.raisedSurface, colors.background]}
      locations={[0, 0.6]}
      style={styles.image}
    >
      <Row gap={spacing.xs}>
        <BrandMark size={24} />
        <AppText variant="heading" allowFontScaling={false} style={styles.wordmark}>
          Tanteo
        </AppText>
        <AppText variant="caption" color="secondaryText" allowFontScaling={false}>
          {format(parseLocalDate(match.playedDate), 'd MMM yyyy')}
        </AppText>
      </Row>
      <Column gap={spacing.xs}>
        <AppText variant="overline" color="secondaryText" allowFontScaling={false}>
          {RESULT_LABELS[match.result]} · {MATCH_TYPE_LABELS[match.type]}
        </AppText>
        <HeroScore match={match} />
        <AppText variant="headline" allowFontScaling={false}>
          {names.us}
        </AppText>
        <AppText color="secondaryText" allowFontScaling={false}>
          against {names.them}
        </AppText>
      </Column>
      {flowState.status === 'loaded' && (
        <MomentumChart flow={flowState.flow} height={CHART_HEIGHT} />
      )}
      <Divider />
      <FigureRow figures={listResultFigures(match)} />
    </LinearGradient>
  );
}

/** Each set is its own text, so that a long score wraps between sets and not at a dash. */
function HeroScore({ match }: { match: CompletedMatch }): ReactNode {
  const setScores = (formatMatchScore(match) || '0–0').split(' ');
  const fontSize = setScores.length > SETS_TO_WIN ? 28 : 40;

  return (
    <Row wrap gap={0} accessible>
      {setScores.map((setScore, setIndex) => (
        <AppText
          key={setIndex}
          variant="largeTitle"
          color={match.result === 'win' ? 'accent' : 'text'}
          allowFontScaling={false}
          style={{ fontSize, marginRight: fontSize * SET_GAP_RATIO }}
        >
          {setScore}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  image: { gap: spacing.md, padding: spacing.md + spacing.xs },
  wordmark: { flex: 1 },
});
