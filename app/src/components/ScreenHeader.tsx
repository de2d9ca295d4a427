import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useMeasuredWidth } from '../hooks/useMeasuredWidth';
import { MAX_CONTROL_FONT_SCALE, MIN_TARGET_SIZE, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';

type LargeHeaderProps = {
  title: string;
  /** Trailing controls. */
  children?: ReactNode;
};

/** The header of a tab's first screen. */
export function LargeHeader({ title, children }: LargeHeaderProps): ReactNode {
  return (
    <Row gap={0} style={styles.largeHeader}>
      <AppText
        role="heading"
        variant="largeTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        adjustsFontSizeToFit
        style={styles.largeTitle}
      >
        {title}
      </AppText>
      {children}
    </Row>
  );
}

type ScreenHeaderProps = LargeHeaderProps & {
  /** Replaces the Back button. */
  leading?: ReactNode;
};

/** The header of a pushed screen. The title is centred until the trailing controls need its room. */
export function ScreenHeader({ title, leading, children }: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const { width: trailingWidth, onLayout } = useMeasuredWidth();

  return (
    <Row gap={0} style={styles.header}>
      <Row gap={0} style={styles.side}>
        {leading ?? (
          <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        )}
      </Row>
      <AppText
        role="heading"
        variant="headline"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {title}
      </AppText>
      <Row justify="flex-end" style={[styles.side, { minWidth: trailingWidth }]}>
        <Row gap={0} onLayout={onLayout} style={styles.trailingControls}>
          {children}
        </Row>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  largeHeader: { minHeight: 60, paddingLeft: spacing.md, paddingRight: spacing.xs },
  largeTitle: { flexGrow: 1 },
  header: { minHeight: 52, paddingHorizontal: spacing.xs },
  trailingControls: { minWidth: MIN_TARGET_SIZE },
  side: { flex: 1, minWidth: MIN_TARGET_SIZE },
});
