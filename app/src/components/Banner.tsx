import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeContext';
import { GUTTER, radius } from '../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';

const TONES = {
  info: { icon: 'information-circle-outline', color: 'secondaryText', fill: 'raisedSurface' },
  success: { icon: 'checkmark-circle', color: 'accent', fill: 'accentTint' },
  danger: { icon: 'alert-circle', color: 'danger', fill: 'dangerTint' },
} as const;

type BannerProps = {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
};

export function Banner({ message, tone = 'info', icon, action, style }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const appearance = TONES[tone];

  return (
    <Row style={[styles.banner, { backgroundColor: colors[appearance.fill] }, style]}>
      <Icon name={icon ?? appearance.icon} color={appearance.color} />
      <AppText role="alert" aria-live="polite" variant="caption" style={styles.message}>
        {message}
      </AppText>
      {action && <Button variant="link" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: GUTTER, borderRadius: radius.md },
  message: { flex: 1, paddingVertical: GUTTER },
});
