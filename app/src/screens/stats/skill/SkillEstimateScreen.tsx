import { useMemo, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { InfoButton } from '../../../components/InfoButton';
import { MetricBar } from '../../../components/MetricBar';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ShareReportButton } from '../../../components/share/ShareReportButton';
import { computeSkillReport } from '../../../domain/skill/skillReport';
import { describeSkillFactors } from '../../../format/skillLabels';
import { useToday } from '../../../hooks/useClock';
import { usePlayerHistory } from '../../../hooks/usePlayerHistory';
import type { TabScreenProps } from '../../../navigation/types';
import { LockedSkillEstimate } from './LockedSkillEstimate';
import { SkillHistoryCard } from './SkillHistoryCard';
import { SkillLevelCard } from './SkillLevelCard';
import { SkillTips } from './SkillTips';

const EXPLANATION = [
  'Your level is worked out on this phone after every match, from your last 20. Each estimate builds on the one before. The first builds on your own rating, or on 3.0.',
  'A win rate above 50% adds as much as 0.75, and an accuracy above 50% as much as 0.5. Below 50%, each takes off in the same way.',
  'Your level also moves 30% of the way to your opponents’ level. An opponent without a level counts as your starting level, so rate your mates for a better estimate.',
].join('\n\n');

export function SkillEstimateScreen({ navigation }: TabScreenProps<'SkillEstimate'>): ReactNode {
  const history = usePlayerHistory();
  const today = useToday();
  const report = useMemo(() => computeSkillReport(history, today), [history, today]);
  const header = (
    <ScreenHeader title="Skill Estimate">
      <InfoButton title="Your Level" explanation={EXPLANATION} size={24} />
    </ScreenHeader>
  );

  if (report.status === 'locked') {
    return (
      <Screen
        header={header}
        footer={
          <Button
            label="New Match"
            icon="add-circle"
            onPress={() => navigation.navigate('MatchEditor')}
          />
        }
      >
        <LockedSkillEstimate missingMatchCount={report.missingMatchCount} />
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={<ShareReportButton report={report} />}>
      <SkillLevelCard skillLevel={report} />
      <Card>
        {describeSkillFactors(report).map((factor) => (
          <MetricBar key={factor.label} {...factor} />
        ))}
      </Card>
      <SkillHistoryCard estimates={report.estimates} />
      <SkillTips report={report} />
    </Screen>
  );
}
