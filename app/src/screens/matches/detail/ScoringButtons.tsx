import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import type { LiveMatch, PlannedMatch } from '../../../domain/matches/types';
import { useStartScoring } from '../../../hooks/useStartScoring';
import { useTabNavigation } from '../../../navigation/types';

export function ScoringButtons({ match }: { match: PlannedMatch | LiveMatch }): ReactNode {
  const navigation = useTabNavigation();
  const startScoring = useStartScoring();
  const isPlanned = match.status === 'planned';

  return (
    <>
      <Button
        label={isPlanned ? 'Start Scoring' : 'Resume Scoring'}
        icon="play"
        onPress={() => startScoring(match)}
      />
      {isPlanned && (
        <Button
          label="Enter Result"
          variant="secondary"
          onPress={() => navigation.navigate('EnterResult', { matchId: match.id })}
        />
      )}
    </>
  );
}
