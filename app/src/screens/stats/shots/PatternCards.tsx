import type { ReactNode } from 'react';

import { RateColumn, RateComparison, RatesBySet } from '../../../components/stats/RateFigures';
import { StatCard } from '../../../components/stats/StatCard';
import type { ShotPatterns } from '../../../domain/statistics/shotPatterns';

export function PatternCards({ patterns }: { patterns: ShotPatterns }): ReactNode {
  return (
    <>
      <StatCard
        title="Accuracy by Result"
        explanation="Your accuracy in the matches you won beside the ones you lost: the wider the gap, the more your own shots decide the result."
      >
        <RateComparison>
          <RateColumn label="In wins" rate={patterns.inWins} unit="shot" />
          <RateColumn label="In losses" rate={patterns.inLosses} unit="shot" />
        </RateComparison>
      </StatCard>
      <StatCard
        title="Accuracy by Set"
        explanation="Your accuracy in each set, which shows whether you start slowly or tire."
      >
        <RatesBySet rates={patterns.bySet} unit="shot" />
      </StatCard>
      <StatCard
        title="Accuracy by Server"
        explanation="Your accuracy with any shot when your pair serves and when it returns, in matches where you chose who served first."
      >
        <RateComparison>
          <RateColumn label="On serve" rate={patterns.onServe} unit="shot" />
          <RateColumn label="On return" rate={patterns.onReturn} unit="shot" />
        </RateComparison>
      </StatCard>
      <StatCard
        title="Accuracy Under Pressure"
        explanation="Your accuracy on break, deciding, set and match points and in tie-breaks, beside all other points."
      >
        <RateComparison>
          <RateColumn label="Pressure points" rate={patterns.onPressurePoints} unit="shot" />
          <RateColumn label="Other points" rate={patterns.onOtherPoints} unit="shot" />
        </RateComparison>
      </StatCard>
    </>
  );
}
