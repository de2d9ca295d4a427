import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import type { Colors } from '../../theme/colors';
import { GUTTER, radius } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Column } from '../Layout';
import { FieldError } from './FieldError';

export type FieldProps = { label: string; hint?: string; errorMessage?: string };

/** A label above a control, with its error or else its hint below. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap={6}>
      <AppText variant="captionStrong" color="secondaryText">
        {label}
      </AppText>
      {children}
      <FieldError message={errorMessage} />
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

type InputBoxStyle = Pick<
  ViewStyle,
  | 'minHeight'
  | 'paddingHorizontal'
  | 'borderRadius'
  | 'borderWidth'
  | 'borderColor'
  | 'backgroundColor'
>;

export function getInputBoxStyle(colors: Colors, hasError: boolean): InputBoxStyle {
  return {
    minHeight: 48,
    paddingHorizontal: GUTTER,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: hasError ? colors.danger : colors.fieldBorder,
    backgroundColor: colors.surface,
  };
}
