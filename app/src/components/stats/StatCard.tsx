import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';

type StatCardProps = {
  title: string;
  explanation: string;
  /** Shown beside the title. */
  accessory?: ReactNode;
  /** What the figures cover, or what unlocks a missing one. */
  footnote?: string;
  children: ReactNode;
};

export function StatCard({
  title,
  explanation,
  accessory,
  footnote,
  children,
}: StatCardProps): ReactNode {
  return (
    <Card>
      <CardHeader title={title} explanation={explanation}>
        {accessory}
      </CardHeader>
      {children}
      {footnote !== undefined && (
        <AppText variant="footnote" color="secondaryText">
          {footnote}
        </AppText>
      )}
    </Card>
  );
}

/** Holds rows that have their own vertical padding, such as `ListRow`. */
export function StatRows({ children }: { children: ReactNode }): ReactNode {
  return <View style={{ marginBottom: -spacing.sm }}>{children}</View>;
}
