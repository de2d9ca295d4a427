import { format } from 'date-fns';
import { useMemo, useState, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { ColumnStepper } from '../../../components/charts/ColumnStepper';
import { LineChart } from '../../../components/charts/LineChart';
import { Row } from '../../../components/Layout';
import type { Option } from '../../../components/option';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StatCard } from '../../../components/stats/StatCard';
import { parseLocalDate, type LocalDate } from '../../../domain/calendar/localDate';
import type { SkillEstimate } from '../../../domain/skill/skillHistory';
import {
  getLevelRange,
  listLevelsByMatch,
  listLevelsByMonth,
} from '../../../domain/skill/skillTrend';
import { formatLevel } from '../../../format/numbers';
import { useToday } from '../../../hooks/useClock';

/** A history of at least this many months opens by month. */
const LONG_HISTORY_MONTH_COUNT = 4;

type Interval = 'match' | 'month';

const INTERVAL_OPTIONS: Option<Interval>[] = [
  { value: 'match', label: 'Match' },
  { value: 'month', label: 'Month' },
];

const DATE_PATTERNS = {
  match: { label: 'd MMM', caption: "'after the match on' d MMM yyyy" },
  month: { label: 'MMM', caption: "'in' MMMM yyyy" },
};

type EstimatesProps = { estimates: SkillEstimate[] };

export function SkillHistoryCard({ estimates }: EstimatesProps): ReactNode {
  return (
    <StatCard
      title="Level History"
      explanation="Your level after each of your latest matches, or at the end of each month."
    >
      {estimates.length === 1 ? (
        <AppText color="secondaryText">
          This is your first estimate. The line starts with your next match.
        </AppText>
      ) : (
        <LevelChart estimates={estimates} />
      )}
    </StatCard>
  );
}

function LevelChart({ estimates }: EstimatesProps): ReactNode {
  const today = useToday();
  const monthlyLevels = useMemo(() => listLevelsByMonth(estimates, today), [estimates, today]);
  const [interval, setChartInterval] = useState<Interval>(
    monthlyLevels.length >= LONG_HISTORY_MONTH_COUNT ? 'month' : 'match',
  );
  const [requestedIndex, setRequestedIndex] = useState<number | null>(null);
  const levels = interval === 'month' ? monthlyLevels : listLevelsByMatch(estimates);
  const lastIndex = levels.length - 1;
  const selection = {
    index: Math.min(requestedIndex ?? lastIndex, lastIndex),
    onSelect: setRequestedIndex,
  };
  const selectedLevel = levels[selection.index];
  if (!selectedLevel) return null;

  const { min, max } = getLevelRange(levels);
  const formatDate = (date: LocalDate, usage: 'label' | 'caption'): string =>
    format(parseLocalDate(date), DATE_PATTERNS[interval][usage]);

  function changeInterval(nextInterval: Interval): void {
    setChartInterval(nextInterval);
    setRequestedIndex(null);
  }

  return (
    <>
      <Row align="baseline" accessible aria-live="polite">
        <AppText variant="largeTitle" maxFontSizeMultiplier={1.3}>
          {formatLevel(selectedLevel.level)}
        </AppText>
        <AppText variant="caption" color="secondaryText" style={{ flex: 1 }}>
          {formatDate(selectedLevel.date, 'caption')}
        </AppText>
      </Row>
      <LineChart
        points={levels.map(({ date, level }) => ({
          value: level,
          label: formatDate(date, 'label'),
          accessibilityLabel: `${formatLevel(level)} ${formatDate(date, 'caption')}`,
        }))}
        axis={{ min, max, step: (max - min) / 2, formatLabel: formatLevel }}
        summary={`Level by ${interval}: ${levels.map(({ level }) => formatLevel(level)).join(', ')}`}
        selection={selection}
      />
      <ColumnStepper columnName={interval} columnCount={levels.length} selection={selection}>
        <SegmentedControl
          label="Interval"
          options={INTERVAL_OPTIONS}
          value={interval}
          onChange={changeInterval}
        />
      </ColumnStepper>
    </>
  );
}
