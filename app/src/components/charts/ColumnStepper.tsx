import type { ReactNode } from 'react';

import { spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import type { ColumnSelection } from './ChartFrame';

type ColumnStepperProps = {
  /** What one column stands for, such as `week`. */
  columnName: string;
  columnCount: number;
  selection: ColumnSelection;
  /** Shown between the two buttons. */
  children: ReactNode;
};

/** Full-size buttons that move a chart's selection, since a column is narrower than a thumb. */
export function ColumnStepper({
  columnName,
  columnCount,
  selection: { index, onSelect },
  children,
}: ColumnStepperProps): ReactNode {
  return (
    <Row gap={0} style={{ marginHorizontal: -spacing.sm }}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${columnName}`}
        size={20}
        isDisabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <Column fill>{children}</Column>
      <IconButton
        icon="chevron-forward"
        label={`Next ${columnName}`}
        size={20}
        isDisabled={index === columnCount - 1}
        onPress={() => onSelect(index + 1)}
      />
    </Row>
  );
}
