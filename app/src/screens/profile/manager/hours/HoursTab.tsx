import type { ManagedClub } from '@tanteo/contract';
import type { ReactNode } from 'react';

import { EmptyState } from '../../../../components/EmptyState';
import { ListRow } from '../../../../components/ListRow';
import { RowGroup } from '../../../../components/RowGroup';
import { SectionHeading } from '../../../../components/SectionHeading';
import { groupTemplates } from '../../../../domain/manager/templateGroups';
import { formatTemplateGroup } from '../../../../format/managerLabels';
import { useTimeFormat } from '../../../../hooks/useTimeFormat';
import { useTabNavigation } from '../../../../navigation/types';
import { MissingHoursTip } from '../MissingHoursTip';
import { WeekCard } from './WeekCard';

type HoursTabProps = { club: ManagedClub; onOpenCourts: () => void };

export function HoursTab({ club, onOpenCourts }: HoursTabProps): ReactNode {
  const { courts, slotTemplates } = club;
  const navigation = useTabNavigation();
  const { formatClockTime } = useTimeFormat();

  if (courts.length === 0) {
    return (
      <EmptyState
        icon="tennisball-outline"
        title="Add a Court First"
        message="Opening hours belong to courts, and this club has none yet."
        action={{ label: 'Go to Courts', onPress: onOpenCourts }}
      />
    );
  }
  if (slotTemplates.length === 0) {
    return (
      <EmptyState
        icon="time-outline"
        title="No Hours Yet"
        message="Say when the courts open and close, and those hours become slots that players can book."
      />
    );
  }

  return (
    <>
      <WeekCard templates={slotTemplates} />
      <MissingHoursTip club={club} />
      <SectionHeading title="Slot Templates" />
      <RowGroup>
        {groupTemplates(slotTemplates, courts).map((group, index) => (
          <ListRow
            key={index}
            icon="time"
            {...formatTemplateGroup(group, courts, formatClockTime)}
            onPress={() => navigation.navigate('TemplateEditor', { group })}
          />
        ))}
      </RowGroup>
    </>
  );
}
