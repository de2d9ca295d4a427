import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

type PillProps = {
  label: string;
  tone?: 'accent' | 'opponent' | 'danger' | 'gold';
  icon?: IconName;
  iconColor?: ColorName;
};

/** A read-only label. Use `Chip` for anything that can be pressed. */
export function Pill({ label, tone, icon, iconColor = tone }: PillProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = tone ? colors[`${tone}Tint`] : colors.raisedSurface;

  return (
    <Row gap={spacing.xs} style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={iconColor} />}
      <AppText variant={tone ? 'captionStrong' : 'caption'} color={tone}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
  },
});
