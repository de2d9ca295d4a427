import type { ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { MomentumChart } from '../../../components/charts/MomentumChart';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { StatCard } from '../../../components/stats/StatCard';
import { TEAMS } from '../../../domain/scoring/types';
import type { MatchFlow } from '../../../domain/statistics/matchFlow';
import { describeLargestLead } from '../../../format/matchFlowLabels';
import { TEAM_LABELS } from '../../../format/matchLabels';
import { formatQuantity } from '../../../format/numbers';
import { TEAM_COLORS } from '../../../theme/teamColors';
import { spacing } from '../../../theme/tokens';

const CHART_HEIGHT = 120;
const LEGEND_ICONS = { us: 'caret-up', them: 'caret-down' } as const;

type MomentumCardProps = { flow: MatchFlow; longestPointRun: number };

export function MomentumCard({ flow, longestPointRun }: MomentumCardProps): ReactNode {
  return (
    <StatCard
      title="Momentum"
      explanation="The line climbs with every point you won and falls with every point you lost, and your best run is the most points you won in a row."
      accessory={
        <AppText variant="caption" color="secondaryText">
          Best run: {formatQuantity(longestPointRun, 'point')}
        </AppText>
      }
    >
      <MomentumChart flow={flow} height={CHART_HEIGHT} />
      <Row wrap justify="space-between" aria-hidden>
        {TEAMS.map((team) => (
          <Row key={team} gap={spacing.xs}>
            <Icon name={LEGEND_ICONS[team]} size={14} color={TEAM_COLORS[team]} />
            <AppText variant="footnote" color="secondaryText">
              {TEAM_LABELS[team]}, {describeLargestLead(flow, team)}
            </AppText>
          </Row>
        ))}
      </Row>
    </StatCard>
  );
}
