import { useMemo, type ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { computeProgressFigures } from '../../../domain/progress/progressFigures';
import { useToday } from '../../../hooks/useClock';
import { useProgressRecords } from '../../../hooks/useProgressRecords';
import { useRecords } from '../../../stores/StoresContext';
import { BadgeGrid } from './BadgeGrid';
import { LevelCard } from './LevelCard';
import { MilestoneList } from './MilestoneList';
import { StreakCard } from './StreakCard';

export function ProgressScreen(): ReactNode {
  const today = useToday();
  const records = useProgressRecords();
  const badges = useRecords('badge');
  const figures = useMemo(
    () => computeProgressFigures(records, badges, today),
    [records, badges, today],
  );

  return (
    <Screen header={<ScreenHeader title="Progress" />}>
      <LevelCard {...figures.levelProgress} />
      <StreakCard figures={figures} />
      <BadgeGrid badges={figures.badges} />
      <MilestoneList milestones={figures.milestones} totalXp={figures.levelProgress.totalXp} />
    </Screen>
  );
}
