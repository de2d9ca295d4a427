import type { ReactNode } from 'react';

import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeading } from '../../../components/SectionHeading';
import { TipCard } from '../../../components/TipCard';
import type { SkillReport } from '../../../domain/skill/skillReport';
import { MIN_SAMPLE_SIZE } from '../../../domain/statistics/winCount';
import { formatMissingShots, formatTipTitle } from '../../../format/skillLabels';

export function SkillTips({ report }: { report: SkillReport }): ReactNode {
  return (
    <>
      <SectionHeading title="What to Work On" />
      {report.tips.map((tip) => (
        <RowGroup key={tip.type}>
          <ListRow icon="bulb-outline" title={formatTipTitle(tip)} subtitle={tip.tip} />
          <ListRow icon="barbell-outline" title={`Drill: ${tip.drillName}`} subtitle={tip.drill} />
        </RowGroup>
      ))}
      {report.missingShotCount > 0 && (
        <TipCard
          icon="pricetag-outline"
          title={`Tag ${formatMissingShots(report.missingShotCount)}`}
          message={`Tips name your two weakest shots, and each needs ${MIN_SAMPLE_SIZE} winners or errors. Tag your shots while you score a match.`}
        />
      )}
    </>
  );
}
