import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { formatLiveTitle } from '../../../format/liveScoreText';
import type { OpenMatch } from '../../../hooks/useLiveMatch';
import { GUTTER, spacing } from '../../../theme/tokens';
import { FinishSheet } from './FinishSheet';
import { useLiveScoreExits } from './useLiveScoreExits';

/** Unlike in `ScreenHeader`, the title shrinks to fit: three sets must stay readable in full. */
export function LiveScoreHeader(openMatch: OpenMatch): ReactNode {
  const { match, score } = openMatch;
  const exits = useLiveScoreExits(match.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Row gap={spacing.xs} style={styles.header}>
      <Row style={styles.side}>
        <IconButton
          icon="chevron-down"
          label={score.matchWinner ? 'Close Live Score' : 'Minimize'}
          onPress={exits.goBack}
        />
      </Row>
      <AppText
        role="heading"
        variant="headline"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {formatLiveTitle(score)}
      </AppText>
      <Row justify="flex-end" style={styles.side}>
        {!score.matchWinner && (
          <Button
            variant="link"
            label="Finish"
            onPress={() => setIsSheetOpen(true)}
            style={styles.finishButton}
          />
        )}
      </Row>
      {isSheetOpen && <FinishSheet {...openMatch} onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.xs },
  side: { minWidth: 52 },
  title: { flex: 1 },
  finishButton: { marginRight: GUTTER },
});
