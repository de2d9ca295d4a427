import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import { GUTTER } from '../../../theme/tokens';

type ChecklistEditorRowProps = {
  label: string;
  isFirst: boolean;
  isLast: boolean;
  onRename: () => void;
  onMove: (offset: -1 | 1) => void;
  onRemove: () => void;
};

export function ChecklistEditorRow({
  label,
  isFirst,
  isLast,
  onRename,
  onMove,
  onRemove,
}: ChecklistEditorRowProps): ReactNode {
  return (
    <Row gap={0} style={styles.row}>
      <IconButton
        icon="remove-circle-outline"
        label={`Remove ${label}`}
        size={22}
        color="danger"
        onPress={onRemove}
      />
      <Touchable aria-label={`Rename ${label}`} onPress={onRename} style={styles.label}>
        <ListRow title={label} />
      </Touchable>
      <IconButton
        icon="arrow-up"
        label={`Move ${label} up`}
        size={20}
        isDisabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${label} down`}
        size={20}
        isDisabled={isLast}
        onPress={() => onMove(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -GUTTER },
  label: { flex: 1 },
});
