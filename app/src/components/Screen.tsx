import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Colors } from '../theme/colors';
import { useThemedStyles } from '../theme/ThemeContext';
import { GUTTER, spacing } from '../theme/tokens';
import { Column } from './Layout';
import { ScrollArea } from './ScrollArea';
import { StorageBanners } from './StorageBanners';
import { ToastOutlet } from './Toast';

type ScreenProps = {
  header?: ReactNode;
  /** Buttons that stay visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Set to `false` for a fixed layout or a `VirtualList`; the content then has no padding. */
  isScrollable?: boolean;
  children: ReactNode;
};

/** The root of every screen. It applies the safe areas and avoids the keyboard. */
export function Screen({ header, footer, isScrollable = true, children }: ScreenProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.fill, safeAreaPadding]}>
        {header}
        <StorageBanners />
        <View style={styles.fill}>
          {isScrollable ? <ScrollArea>{children}</ScrollArea> : children}
          <ToastOutlet />
        </View>
        {footer && <Column style={styles.footer}>{footer}</Column>}
      </View>
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    footer: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: GUTTER },
  });
