import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ActivityIndicator, Modal, StyleSheet } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column } from '../Layout';

/** Covers the app while mounted, so that the player changes no record during a bulk write. */
export function BlockingProgress({ title }: { title: string }): ReactNode {
  const { colors } = useTheme();

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={noop}>
      <Column fill justify="center" style={{ backgroundColor: colors.scrim }}>
        <Card style={styles.card}>
          <ActivityIndicator size="large" color={colors.accent} />
          <AppText role="alert" aria-live="polite" variant="headline" align="center">
            {title}
          </AppText>
          <AppText color="secondaryText" align="center">
            Keep Tanteo open until this finishes.
          </AppText>
        </Card>
      </Column>
    </Modal>
  );
}

const styles = StyleSheet.create({
  card: { margin: spacing.xl, padding: spacing.lg },
});
