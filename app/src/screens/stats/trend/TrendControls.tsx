import type { ReactNode } from 'react';

import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import type { Option } from '../../../components/option';
import { SegmentedControl } from '../../../components/SegmentedControl';
import type { TrendInterval } from '../../../domain/statistics/trendBuckets';
import { spacing } from '../../../theme/tokens';

const INTERVAL_OPTIONS: Option<TrendInterval>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

type TrendControlsProps = {
  interval: TrendInterval;
  /** Page 0 is the newest. */
  pageIndex: number;
  pageCount: number;
  onChangeInterval: (interval: TrendInterval) => void;
  onChangePage: (pageIndex: number) => void;
};

export function TrendControls({
  interval,
  pageIndex,
  pageCount,
  onChangeInterval,
  onChangePage,
}: TrendControlsProps): ReactNode {
  return (
    <Row gap={spacing.xs}>
      {pageCount > 1 && (
        <IconButton
          icon="chevron-back"
          label={`Earlier ${interval}s`}
          size={20}
          isDisabled={pageIndex === pageCount - 1}
          onPress={() => onChangePage(pageIndex + 1)}
        />
      )}
      <Column fill>
        <SegmentedControl
          label="Interval"
          options={INTERVAL_OPTIONS}
          value={interval}
          onChange={onChangeInterval}
        />
      </Column>
      {pageCount > 1 && (
        <IconButton
          icon="chevron-forward"
          label={`Later ${interval}s`}
          size={20}
          isDisabled={pageIndex === 0}
          onPress={() => onChangePage(pageIndex - 1)}
        />
      )}
    </Row>
  );
}
