import { Fragment, useMemo, type ReactNode } from 'react';

import { computeMatchReward } from '../../domain/progress/levels';
import { XP_POINTS } from '../../domain/progress/xp';
import { formatXpGain } from '../../format/progressLabels';
import { useBadgeAnnouncement } from '../../hooks/useBadgeAnnouncement';
import { useProgressRecords } from '../../hooks/useProgressRecords';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Column, Row } from '../Layout';
import { Pill } from '../Pill';
import { LevelBar } from './LevelBar';
import { NewBadgeRow } from './NewBadgeRow';

/** The XP and level after a match that was just completed. It also announces new badges. */
export function MatchRewards({ matchId }: { matchId: string }): ReactNode {
  const records = useProgressRecords();
  const newBadgeCodes = useBadgeAnnouncement();
  const match = records.matches.find(({ id }) => id === matchId);
  const reward = useMemo(() => match && computeMatchReward(records, match), [records, match]);
  if (!match || !reward) return null;

  return (
    <Card>
      <Column gap={0}>
        <Row justify="space-between">
          <AppText variant="title" color="accent">
            {formatXpGain(reward.gainedXp)}
          </AppText>
          {reward.isLevelUp && <Pill label="Level Up" tone="gold" icon="arrow-up" />}
        </Row>
        <AppText variant="caption" color="secondaryText">
          {XP_POINTS.match} for the match
          {match.result === 'win' && ` · ${XP_POINTS.win} for the win`}
        </AppText>
      </Column>
      <LevelBar {...reward.levelProgress} />
      {newBadgeCodes.map((code) => (
        <Fragment key={code}>
          <Divider />
          <NewBadgeRow code={code} />
        </Fragment>
      ))}
    </Card>
  );
}
