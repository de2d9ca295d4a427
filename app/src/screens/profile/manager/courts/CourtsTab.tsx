import type { Court, ManagedClub } from '@tanteo/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CourtDiagram } from '../../../../components/booking/CourtDiagram';
import { Card } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import { FigureRow } from '../../../../components/FigureRow';
import { ListRow } from '../../../../components/ListRow';
import { RowGroup } from '../../../../components/RowGroup';
import { countWeeklySlots } from '../../../../domain/manager/openingHours';
import { formatCourtType } from '../../../../format/bookingLabels';
import { formatWeeklySlots } from '../../../../format/managerLabels';
import { formatCount } from '../../../../format/numbers';
import { MissingHoursTip } from '../MissingHoursTip';
import { CourtSheet } from './CourtSheet';

export function CourtsTab({ club }: { club: ManagedClub }): ReactNode {
  const [editedCourt, setEditedCourt] = useState<Court | null>(null);

  return (
    <>
      {club.courts.length > 0 ? (
        <CourtList club={club} onSelect={setEditedCourt} />
      ) : (
        <EmptyState
          icon="tennisball-outline"
          title="No Courts Yet"
          message="Add each court that players can book. Their hours come next."
        />
      )}
      {editedCourt && (
        <CourtSheet court={editedCourt} courts={club.courts} onClose={() => setEditedCourt(null)} />
      )}
    </>
  );
}

type CourtListProps = { club: ManagedClub; onSelect: (court: Court) => void };

function CourtList({ club, onSelect }: CourtListProps): ReactNode {
  const { courts, slotTemplates } = club;
  const indoorCount = courts.filter(({ indoor }) => indoor).length;

  function renderCourt(court: Court): ReactNode {
    const slotCount = countWeeklySlots(slotTemplates.filter(({ courtId }) => courtId === court.id));
    return (
      <ListRow
        key={court.id}
        leading={<CourtDiagram isIndoor={court.indoor} style={styles.diagram} />}
        title={court.name}
        subtitle={`${formatCourtType(court.indoor)} · ${formatWeeklySlots(slotCount)}`}
        onPress={() => onSelect(court)}
      />
    );
  }

  return (
    <>
      <Card>
        <FigureRow
          figures={[
            { label: 'Total', value: formatCount(courts.length) },
            { label: 'Indoor', value: formatCount(indoorCount) },
            { label: 'Outdoor', value: formatCount(courts.length - indoorCount) },
          ]}
        />
      </Card>
      <MissingHoursTip club={club} />
      <RowGroup>{courts.map(renderCourt)}</RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  diagram: { width: 58, height: 34 },
});
