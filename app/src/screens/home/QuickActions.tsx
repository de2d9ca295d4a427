import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { useTabNavigation } from '../../navigation/types';
import { GUTTER, spacing } from '../../theme/tokens';

export function QuickActions(): ReactNode {
  const navigation = useTabNavigation();

  return (
    <Column gap={GUTTER}>
      <Button
        label="New Match"
        icon="add-circle"
        onPress={() => navigation.navigate('MatchEditor')}
      />
      <Row align="stretch">
        <Button
          variant="secondary"
          label="Find Courts"
          icon="location-outline"
          onPress={() => navigation.navigate('CourtsTab', { screen: 'FindCourts', pop: true })}
          style={styles.action}
        />
        <Button
          variant="secondary"
          label="Journal Entry"
          icon="create-outline"
          onPress={() => navigation.navigate('JournalEditor')}
          style={styles.action}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
