import { format } from 'date-fns';
import { useMemo, useState, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { LineChart } from '../../../components/charts/LineChart';
import { Row } from '../../../components/Layout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StatCard } from '../../../components/stats/StatCard';
import { parseLocalDate, type LocalDate } from '../../../domain/calendar/localDate';
import type { SkillEstimate } from '../../../domain/skill/skillHistory';
import {
  getLevelRange,
  listLevelsByMatch,
  listLevelsByMonth,
  type DatedLevel,
} from '../../../domain/skill/skillTrend';
import { formatLevel } from '../../../format/numbers';
import { useToday } from '../../../hooks/useClock';

/** A history of at least this many months opens by month. */
const LONG_HISTORY_MONTH_COUNT = 4;

const INTERVAL_OPTIONS = [
  { value: 'match', label: 'By Match' },
  { value: 'month', label: 'By Month' },
] as const;

type Interval = (typeof INTERVAL_OPTIONS)[number]['value'];

const DATE_PATTERNS = {
  match: { label: 'd MMM', caption: "'after the match on' d MMM yyyy" },
  month: { label: 'MMM', caption: "'in' MMMM yyyy" },
};

export function SkillHistoryCard({ estimates }: { estimates: SkillEstimate[] }): ReactNode {
  const today = useToday();
  const levelsByInterval = useMemo(
    () => ({ match: listLevelsByMatch(estimates), month: listLevelsByMonth(estimates, today) }),
    [estimates, today],
  );
  const [selectedInterval, setSelectedInterval] = useState<Interval>(
    levelsByInterval.month.length >= LONG_HISTORY_MONTH_COUNT ? 'month' : 'match',
  );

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
        <>
          <LevelChart
            key={selectedInterval}
            levels={levelsByInterval[selectedInterval]}
            interval={selectedInterval}
          />
          <SegmentedControl
            label="Level history interval"
            options={INTERVAL_OPTIONS}
            value={selectedInterval}
            onChange={setSelectedInterval}
          />
        </>
      )}
    </StatCard>
  );
}

function LevelChart({ levels, interval }: { levels: DatedLevel[]; interval: Interval }): ReactNode {
  const [tappedIndex, setTappedIndex] = useState(Infinity);
  const selectedIndex = Math.min(tappedIndex, levels.length - 1);
  const selectedLevel = levels[selectedIndex];
  if (!selectedLevel) return null;

  const { min, max } = getLevelRange(levels);
  const formatDate = (date: LocalDate, usage: 'label' | 'caption'): string =>
    format(parseLocalDate(date), DATE_PATTERNS[interval][usage]);

  return (
    <>
      <Row align="baseline" accessible aria-live="polite">
        <AppText variant="largeTitle">{formatLevel(selectedLevel.level)}</AppText>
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
        selection={{ index: selectedIndex, onSelect: setTappedIndex }}
      />
    </>
  );
}
