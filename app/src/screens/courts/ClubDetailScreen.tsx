import { useState, type ReactNode } from 'react';

import { DayStrip } from '../../components/booking/DayStrip';
import { LoadFailure } from '../../components/booking/LoadFailure';
import { Card } from '../../components/Card';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getPageStart, resolveGridDate } from '../../domain/booking/slotGrid';
import type { LocalDate } from '../../domain/calendar/localDate';
import { formatCourtCounts } from '../../format/bookingLabels';
import { useClubSchedule } from '../../hooks/useClubSchedule';
import type { TabScreenProps } from '../../navigation/types';
import { useClubCache } from '../../stores/clubs';
import { ClubSummary } from './club/ClubSummary';
import { DaySlots } from './club/DaySlots';
import { FacilityTiles } from './club/FacilityTiles';

export function ClubDetailScreen({ route }: TabScreenProps<'ClubDetail'>): ReactNode {
  const { clubId } = route.params;
  const [chosenDate, setChosenDate] = useState<LocalDate>();
  const [pageStart, setPageStart] = useState<LocalDate>();
  const { data: schedule, error, isPlaceholderData, refetch } = useClubSchedule(clubId, pageStart);
  const savedClub = useClubCache()?.clubs.find(({ id }) => id === clubId);
  const club = schedule?.club ?? savedClub;

  function renderSchedule(): ReactNode {
    const loadingState = <LoadingState label="Loading slots" />;
    if (error) return <LoadFailure title="Slots Not Loaded" error={error} onRetry={refetch} />;
    if (!schedule) return loadingState;

    const { grid } = schedule;
    const date = resolveGridDate(grid, chosenDate);
    return (
      <>
        <DayStrip
          firstDate={grid.today}
          lastDate={grid.lastBookableDate}
          value={date}
          onChange={(newDate) => {
            setChosenDate(newDate);
            const newPageStart = getPageStart(grid.today, newDate);
            setPageStart(newPageStart === grid.today ? undefined : newPageStart);
          }}
        />
        {isPlaceholderData ? loadingState : <DaySlots {...schedule} date={date} />}
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title={club?.name ?? 'Club'} />}>
      {club && (
        <Card>
          <ClubSummary
            title={club.city}
            subtitle={formatCourtCounts(club)}
            distanceKm={savedClub?.distanceKm}
          />
          <FacilityTiles facilities={club.facilities} />
        </Card>
      )}
      {renderSchedule()}
    </Screen>
  );
}
