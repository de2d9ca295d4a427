import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Colors } from '../theme/colors';
import { useThemedStyles } from '../theme/ThemeContext';
import { MIN_TARGET_SIZE, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import type { ChoiceProps } from './option';
import { Touchable } from './Touchable';

export function TopTabs<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const styles = useThemedStyles(createStyles);

  return (
    <View role="tablist" aria-label={label} style={styles.tabList}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant="bodyStrong"
              color={isSelected ? 'accent' : 'secondaryText'}
              align="center"
              maxFontSizeMultiplier={1.15}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    tabList: {
      flexDirection: 'row',
      marginBottom: spacing.xs,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: colors.border,
    },
    tab: {
      flex: 1,
      justifyContent: 'center',
      minHeight: MIN_TARGET_SIZE,
      borderBottomWidth: 2,
      borderBottomColor: 'transparent',
    },
    selectedTab: { borderBottomColor: colors.accent },
  });
