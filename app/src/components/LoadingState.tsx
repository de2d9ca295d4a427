import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Colors } from '../theme/colors';
import { useTheme, useThemedStyles } from '../theme/ThemeContext';
import { GUTTER, radius } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column, Row } from './Layout';

type LoadingStateProps = { label: string; cardCount?: number };

/** Skeleton cards under a line that says what is loading. */
export function LoadingState({ label, cardCount = 3 }: LoadingStateProps): ReactNode {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <Column gap={GUTTER} accessible aria-busy aria-label={label}>
      <Row justify="center">
        <ActivityIndicator color={colors.accent} />
        <AppText color="secondaryText">{label}</AppText>
      </Row>
      {range(cardCount).map((index) => (
        <Card key={index}>
          <View style={[styles.line, styles.titleLine]} />
          <View style={styles.line} />
        </Card>
      ))}
    </Column>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    line: { height: 14, borderRadius: radius.sm, backgroundColor: colors.raisedSurface },
    titleLine: { width: '55%' },
  });
