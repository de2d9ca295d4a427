import type { ReactNode } from 'react';

import { Circle } from '../../../components/Circle';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeading } from '../../../components/SectionHeading';
import type { Milestone } from '../../../domain/progress/levels';
import { formatShortDate } from '../../../format/dates';
import { formatXp } from '../../../format/progressLabels';
import { useToday } from '../../../hooks/useClock';

type MilestoneListProps = { milestones: Milestone[]; totalXp: number };

export function MilestoneList({ milestones, totalXp }: MilestoneListProps): ReactNode {
  return (
    <>
      <SectionHeading title="Milestones" />
      <RowGroup>
        {milestones.map((milestone) => (
          <MilestoneRow key={milestone.level} {...milestone} totalXp={totalXp} />
        ))}
      </RowGroup>
    </>
  );
}

function MilestoneRow({
  level,
  requiredXp,
  reachedDate,
  totalXp,
}: Milestone & { totalXp: number }): ReactNode {
  const today = useToday();
  const rowProps = { title: `Level ${level}`, subtitle: formatXp(requiredXp) };

  if (reachedDate !== null) {
    return (
      <ListRow
        {...rowProps}
        leading={<IconCircle name="flag" color="gold" />}
        value={formatShortDate(reachedDate, today)}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      leading={
        <Circle size={36} color="raisedSurface">
          <Icon name="flag-outline" size={18} color="secondaryText" />
        </Circle>
      }
      value={`${formatXp(requiredXp - totalXp)} to go`}
    />
  );
}
