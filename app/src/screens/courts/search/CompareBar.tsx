import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { MIN_COMPARED_CLUB_COUNT } from '../../../domain/booking/clubSearch';
import { useTabNavigation } from '../../../navigation/types';
import { spacing } from '../../../theme/tokens';

type CompareBarProps = { clubIds: string[]; onClear: () => void };

export function CompareBar({ clubIds, onClear }: CompareBarProps): ReactNode {
  const navigation = useTabNavigation();
  const canCompare = clubIds.length >= MIN_COMPARED_CLUB_COUNT;

  return (
    <Row gap={spacing.xs} style={styles.bar}>
      <Button
        label={canCompare ? `Compare ${clubIds.length} Clubs` : 'Pick Another Club'}
        isDisabled={!canCompare}
        onPress={() => navigation.navigate('Compare', { clubIds })}
        style={styles.compareButton}
      />
      <IconButton icon="close" label="Clear Selection" color="secondaryText" onPress={onClear} />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: spacing.md, paddingRight: spacing.xs, paddingVertical: spacing.sm },
  compareButton: { flex: 1 },
});
