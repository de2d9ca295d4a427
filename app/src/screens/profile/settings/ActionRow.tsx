import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { usePressGuard } from '../../../hooks/usePressGuard';
import { useTheme } from '../../../theme/ThemeContext';

type ActionRowProps = ListRowProps & { onPress: () => Promise<void> };

/** A row that shows a spinner and ignores presses until `onPress` settles. */
export function ActionRow({ onPress, ...rowProps }: ActionRowProps): ReactNode {
  const { colors } = useTheme();
  const { handlePress, isPending } = usePressGuard(onPress);

  return (
    <ListRow
      {...rowProps}
      trailing={isPending && <ActivityIndicator color={colors.accent} />}
      onPress={handlePress}
    />
  );
}
