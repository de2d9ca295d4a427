import { useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { AppText } from '../../../components/AppText';
import { getInputBoxStyle } from '../../../components/form/Field';
import { Column, Row } from '../../../components/Layout';
import { isCountComplete } from '../../../domain/matches/resultForm';
import { TEAMS, type Team } from '../../../domain/scoring/types';
import { TEAM_LABELS } from '../../../format/matchLabels';
import { useTheme } from '../../../theme/ThemeContext';
import { textVariants } from '../../../theme/tokens';

type CountsRowProps = {
  title: string;
  subtitle?: string;
  /** Precedes the team in each input's accessible name. */
  accessibilityLabel?: string;
  counts: Record<Team, string>;
  isTieBreak: boolean;
  hasError: boolean;
  autoFocus?: boolean;
  firstInputRef?: Ref<TextInput>;
  onChange: (counts: Record<Team, string>) => void;
  /** Called after `onChange`, when the second input is filled in. */
  onComplete: (counts: Record<Team, string>) => void;
};

/** Both teams' games or points. Focus moves on by itself, as the iOS number pad has no Next key. */
export function CountsRow({
  title,
  subtitle,
  accessibilityLabel = title,
  counts,
  isTieBreak,
  hasError,
  autoFocus = false,
  firstInputRef,
  onChange,
  onComplete,
}: CountsRowProps): ReactNode {
  const { colors, scheme } = useTheme();
  const secondInputRef = useRef<TextInput>(null);

  function handleChange(team: Team, text: string): void {
    const newCounts = { ...counts, [team]: text };
    onChange(newCounts);
    // Focus stays while a count is corrected, so that any number can be typed.
    const isCorrection = !text.startsWith(counts[team]);
    if (isCorrection || !isCountComplete(text, isTieBreak)) return;
    if (team === 'us') secondInputRef.current?.focus();
    else onComplete(newCounts);
  }

  return (
    <Row>
      <Column fill gap={0}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="footnote" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </Column>
      {TEAMS.map((team) => (
        <Column key={team} fill>
          <TextInput
            ref={team === 'us' ? firstInputRef : secondInputRef}
            aria-label={`${accessibilityLabel}, ${TEAM_LABELS[team]}`}
            value={counts[team]}
            onChangeText={(text) => handleChange(team, text)}
            autoFocus={autoFocus && team === 'us'}
            selectTextOnFocus
            inputMode="numeric"
            keyboardAppearance={scheme}
            cursorColor={colors.accent}
            maxFontSizeMultiplier={1.5}
            style={[getInputBoxStyle(colors, hasError), styles.input, { color: colors.text }]}
          />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { ...textVariants.title, paddingVertical: 0, textAlign: 'center' },
});
