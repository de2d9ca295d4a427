import type { ReactNode } from 'react';

import { Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import type { StatsFilter } from '../../../domain/statistics/statsScope';
import { MATCH_TYPE_LABELS } from '../../../format/matchLabels';
import { PERIOD_LABELS } from '../../../format/periodLabels';
import { useMateName } from '../../../hooks/useTeamNames';

/** Names the period and the filter that a detail screen was opened with. */
export function FilterSummary({ filter }: { filter: StatsFilter }): ReactNode {
  const partnerName = useMateName(filter.partnerId);

  return (
    <Row wrap justify="center">
      <Pill icon="calendar-outline" label={PERIOD_LABELS[filter.period]} />
      {filter.matchType !== null && <Pill label={MATCH_TYPE_LABELS[filter.matchType]} />}
      {filter.partnerId !== null && <Pill label={`With ${partnerName}`} />}
    </Row>
  );
}
