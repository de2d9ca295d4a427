import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import type { Match } from '../../../domain/matches/types';
import { formatMatchOutcome } from '../../../format/journalLabels';
import { useTeamNames } from '../../../hooks/useTeamNames';
import { useRecord } from '../../../stores/StoresContext';

export function LinkedMatchLine({ matchId }: { matchId: string | null }): ReactNode {
  const match = useRecord('match', matchId);
  if (!match) return null;

  return (
    <>
      <Divider />
      <Row>
        <Icon name="tennisball" size={16} color="accent" />
        <MatchText match={match} />
      </Row>
    </>
  );
}

function MatchText({ match }: { match: Match }): ReactNode {
  const names = useTeamNames(match);

  return (
    <AppText variant="caption" color="secondaryText" numberOfLines={1}>
      {formatMatchOutcome(match)} · {names.them}
    </AppText>
  );
}
