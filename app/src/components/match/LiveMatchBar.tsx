import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatLiveScore } from '../../format/liveScoreText';
import { useLiveMatch, type OpenMatch } from '../../hooks/useLiveMatch';
import { useTeamNames } from '../../hooks/useTeamNames';
import type { RootScreenProps } from '../../navigation/types';
import type { Colors } from '../../theme/colors';
import { useThemedStyles } from '../../theme/ThemeContext';
import { GUTTER, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Circle } from '../Circle';
import { Column } from '../Layout';
import { Touchable } from '../Touchable';

/** Live Score, minimized above the tabs. */
export function LiveMatchBar(): ReactNode {
  const openMatch = useLiveMatch();
  return openMatch?.match.status === 'live' && <ResumeButton {...openMatch} />;
}

function ResumeButton({ match, score }: OpenMatch): ReactNode {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation<RootScreenProps<'Tabs'>['navigation']>();
  const names = useTeamNames(match);
  const scoreText = formatLiveScore(score);

  return (
    <Touchable
      aria-label={`Resume live match against ${names.them}, ${scoreText}`}
      onPress={() => navigation.navigate('LiveScore')}
      style={styles.bar}
    >
      <Circle size={9} color="accent" />
      <Column fill gap={0}>
        <AppText variant="captionStrong" numberOfLines={1}>
          Live · {names.them}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {scoreText}
        </AppText>
      </Column>
      <AppText variant="bodyStrong" color="accent">
        Resume
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: GUTTER,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderTopWidth: 2,
      borderTopColor: colors.accent,
      backgroundColor: colors.surface,
    },
  });
