import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, TextInput } from 'react-native';

import { parseLevelText, stepLevel, toLevelText } from '../../domain/players/playerForms';
import { MAX_LEVEL, MIN_LEVEL } from '../../domain/players/types';
import { getLevelLabel } from '../../domain/skill/skillLevel';
import type { Colors } from '../../theme/colors';
import { useTheme, useThemedStyles } from '../../theme/ThemeContext';
import { GUTTER, MIN_TARGET_SIZE, radius, spacing, textVariants } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Field, getInputBoxStyle } from '../form/Field';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';

const LABEL = 'Level (optional)';

type LevelFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  hint: string;
};

/** A react-hook-form field for a level that is typed, or stepped by tenths. */
export function LevelField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
}: LevelFieldProps<Values, Output>): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useThemedStyles(createStyles);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const level = parseLevelText(value);

  function handleStep(direction: 1 | -1): void {
    const levelText = toLevelText(stepLevel(level, direction));
    onChange(levelText);
    AccessibilityInfo.announceForAccessibility(levelText);
  }

  return (
    <Field label={LABEL} hint={hint} errorMessage={fieldState.error?.message}>
      <Column style={[getInputBoxStyle(colors, fieldState.invalid), styles.box]}>
        <Row>
          <IconButton
            icon="remove"
            label="Lower Level"
            isDisabled={level === MIN_LEVEL}
            onPress={() => handleStep(-1)}
            style={styles.stepButton}
          />
          <Column fill gap={spacing.xs} align="center">
            <TextInput
              ref={ref}
              aria-label={LABEL}
              value={value}
              onChangeText={onChange}
              onBlur={onBlur}
              inputMode="decimal"
              returnKeyType="done"
              selectTextOnFocus
              placeholder="1.0–7.0"
              placeholderTextColor={colors.secondaryText}
              keyboardAppearance={scheme}
              cursorColor={colors.accent}
              maxFontSizeMultiplier={1.5}
              style={styles.input}
            />
            <AppText
              variant="captionStrong"
              color={level === null ? 'secondaryText' : 'accent'}
              align="center"
            >
              {level === null ? 'Not rated' : getLevelLabel(level)}
            </AppText>
          </Column>
          <IconButton
            icon="add"
            label="Raise Level"
            isDisabled={level === MAX_LEVEL}
            onPress={() => handleStep(1)}
            style={styles.stepButton}
          />
        </Row>
        <ProgressBar ratio={level && (level - MIN_LEVEL) / (MAX_LEVEL - MIN_LEVEL)} />
      </Column>
    </Field>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    box: { paddingTop: spacing.xs, paddingBottom: GUTTER },
    stepButton: { borderRadius: radius.full, backgroundColor: colors.raisedSurface },
    // Without `lineHeight`, which moves a single-line input's text off centre on iOS.
    input: {
      fontSize: textVariants.title.fontSize,
      fontWeight: textVariants.title.fontWeight,
      minHeight: MIN_TARGET_SIZE,
      width: '70%',
      padding: 0,
      borderBottomWidth: 1,
      borderBottomColor: colors.fieldBorder,
      textAlign: 'center',
      color: colors.text,
    },
  });
