import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRegisterOpenSheet } from '../hooks/useOpenSheets';
import type { Colors } from '../theme/colors';
import { useThemedStyles } from '../theme/ThemeContext';
import { MOTION_DURATION_MS, radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

const ENTRY_OFFSET = 48;
const DISMISS_DISTANCE = 80;

type SheetProps = {
  title: string;
  /** Called by Close, the backdrop, a downward swipe and Android Back. */
  onClose: () => void;
  /** Buttons that stay visible below the scrolling content. */
  footer?: ReactNode;
  /** Set to `false` when `children` holds a virtualized list. */
  isScrollable?: boolean;
  children: ReactNode;
};

/**
 * A bottom sheet that is open while it is mounted. Never replace one sheet with another in the
 * same update: iOS freezes when a Modal opens while another closes.
 */
export function Sheet({
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: SheetProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useRegisterOpenSheet();

  // withTiming follows the system's Reduce Motion setting.
  useEffect(() => offset.set(withTiming(0, { duration: MOTION_DURATION_MS })), [offset]);

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.backdrop}>
        <Pressable
          accessible={false}
          aria-hidden
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, { paddingBottom: insets.bottom }, offsetStyle]}
          >
            <GestureDetector gesture={swipeGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <Row justify="space-between" style={styles.header}>
                  <AppText role="heading" variant="heading">
                    {title}
                  </AppText>
                  <IconButton icon="close" label="Close" color="secondaryText" onPress={onClose} />
                </Row>
              </View>
            </GestureDetector>
            {isScrollable ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer && <Column style={styles.footer}>{footer}</Column>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.scrim },
    container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radius.lg,
      borderTopRightRadius: radius.lg,
      borderWidth: StyleSheet.hairlineWidth,
      borderBottomWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 4,
      marginTop: spacing.sm,
      borderRadius: radius.full,
      backgroundColor: colors.fieldBorder,
    },
    header: { paddingLeft: spacing.md, paddingRight: spacing.xs },
    content: { gap: spacing.md, padding: spacing.md, paddingTop: spacing.sm },
    footer: { padding: spacing.md, paddingTop: spacing.sm },
  });
