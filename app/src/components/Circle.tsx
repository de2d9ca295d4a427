import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { radius } from '../theme/tokens';

type CircleProps = ViewProps & { size: number; color: ColorName };

/** A filled circle with centred content. It grows when large text does not fit. */
export function Circle({ size, color, style, ...viewProps }: CircleProps): ReactNode {
  const { colors } = useTheme();
  const appearance = { minWidth: size, minHeight: size, backgroundColor: colors[color] };

  return <View style={[styles.circle, appearance, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
