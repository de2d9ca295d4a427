import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Ring } from '../../../components/Ring';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeading } from '../../../components/SectionHeading';
import { MIN_SKILL_MATCH_COUNT } from '../../../domain/skill/skillHistory';
import { spacing } from '../../../theme/tokens';

type LockedSkillEstimateProps = { missingMatchCount: number };

export function LockedSkillEstimate({ missingMatchCount }: LockedSkillEstimateProps): ReactNode {
  const matchCount = MIN_SKILL_MATCH_COUNT - missingMatchCount;

  return (
    <>
      <Card style={styles.card}>
        <Ring
          ratio={matchCount / MIN_SKILL_MATCH_COUNT}
          text={`${matchCount}/${MIN_SKILL_MATCH_COUNT}`}
          accessibilityLabel={`${matchCount} of ${MIN_SKILL_MATCH_COUNT} matches played`}
        />
        <AppText role="heading" variant="heading" align="center">
          Play {missingMatchCount} more matches
        </AppText>
        <AppText color="secondaryText" align="center">
          Your first estimate needs {MIN_SKILL_MATCH_COUNT} completed matches. Results that you
          enter afterwards count too.
        </AppText>
      </Card>
      <SectionHeading title="What You Unlock" />
      <RowGroup>
        <ListRow
          icon="speedometer-outline"
          title="Your level"
          subtitle="From your results, opponents and accuracy"
        />
        <ListRow
          icon="bulb-outline"
          title="What to work on"
          subtitle="A tip and a drill for your two weakest shots"
        />
        <ListRow
          icon="document-text-outline"
          title="A report for your trainer"
          subtitle="Your game on one page"
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.lg },
});
