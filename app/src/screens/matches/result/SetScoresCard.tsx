import { useRef, type ReactNode } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { FieldError } from '../../../components/form/FieldError';
import { Column, Row } from '../../../components/Layout';
import {
  isNextSetExpected,
  isThirdSetNeeded,
  type ResultFormValues,
} from '../../../domain/matches/resultForm';
import type { Match } from '../../../domain/matches/types';
import { acceptsTieBreakInput, type SetScoreInput } from '../../../domain/scoring/parseSetScores';
import { isSuperTieBreakAt, THIRD_SET_INDEX } from '../../../domain/scoring/score';
import { TEAMS, type MatchFormat } from '../../../domain/scoring/types';
import { TEAM_LABELS } from '../../../format/matchLabels';
import { useTeamNames } from '../../../hooks/useTeamNames';
import { TEAM_COLORS } from '../../../theme/teamColors';
import { FinalSetField } from '../FinalSetField';
import { CountsRow } from './CountsRow';

type SetInputs = ResultFormValues['sets'];

type SetScoresCardProps = Pick<ResultFormValues, 'format' | 'sets'> & {
  match: Match;
  getErrorMessage: (setIndex: number) => string | undefined;
  onChange: (sets: SetInputs) => void;
  onFormatChange: (format: MatchFormat) => void;
};

/** The third set appears at one set all, below its format, so that the keyboard covers neither. */
export function SetScoresCard(props: SetScoresCardProps): ReactNode {
  const { match, format, sets, getErrorMessage, onChange, onFormatChange } = props;
  const firstInputsRef = useRef<(TextInput | null)[]>([]);
  const visibleSets = isThirdSetNeeded(format, sets) ? sets : sets.slice(0, THIRD_SET_INDEX);

  function updateSet(setIndex: number, changes: Partial<SetScoreInput>): SetInputs {
    return sets.map((set, index) => (index === setIndex ? { ...set, ...changes } : set));
  }

  function focusNextSet(setIndex: number, currentSets: SetInputs): void {
    if (isNextSetExpected(format, currentSets)) firstInputsRef.current[setIndex + 1]?.focus();
    else Keyboard.dismiss();
  }

  return (
    <Card>
      <TeamHeadings match={match} />
      {visibleSets.map((set, setIndex) => {
        const title = `Set ${setIndex + 1}`;
        const isThirdSet = setIndex === THIRD_SET_INDEX;
        const isSuperTieBreak = isSuperTieBreakAt(format, setIndex);
        const errorMessage = getErrorMessage(setIndex);
        return (
          <Column key={setIndex}>
            {isThirdSet && (
              <>
                <Divider />
                <FinalSetField format={format} onChange={onFormatChange} />
              </>
            )}
            <CountsRow
              title={title}
              subtitle={isSuperTieBreak ? 'Super tie-break' : undefined}
              counts={set}
              isTieBreak={isSuperTieBreak}
              hasError={errorMessage !== undefined}
              autoFocus={set.us === '' && (setIndex === 0 || isThirdSet)}
              firstInputRef={(input) => {
                firstInputsRef.current[setIndex] = input;
              }}
              onChange={(counts) => onChange(updateSet(setIndex, counts))}
              onComplete={(counts) => focusNextSet(setIndex, updateSet(setIndex, counts))}
            />
            {acceptsTieBreakInput(format, set, setIndex) && (
              <CountsRow
                title="Tie-break"
                subtitle="Optional"
                accessibilityLabel={`${title} tie-break`}
                counts={set.tieBreak}
                isTieBreak
                hasError={errorMessage !== undefined}
                onChange={(tieBreak) => onChange(updateSet(setIndex, { tieBreak }))}
                onComplete={(tieBreak) => focusNextSet(setIndex, updateSet(setIndex, { tieBreak }))}
              />
            )}
            <FieldError message={errorMessage} />
          </Column>
        );
      })}
    </Card>
  );
}

function TeamHeadings({ match }: { match: Match }): ReactNode {
  const names = useTeamNames(match);

  return (
    <Row align="flex-start">
      <Column fill />
      {TEAMS.map((team) => (
        <Column key={team} fill gap={0}>
          <AppText variant="headline" color={TEAM_COLORS[team]} align="center">
            {TEAM_LABELS[team]}
          </AppText>
          <AppText variant="caption" color="secondaryText" align="center" numberOfLines={2}>
            {names[team]}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
