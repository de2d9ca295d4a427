import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { formatLiveTitle } from '../../../format/liveScoreText';
import type { OpenMatch } from '../../../hooks/useLiveMatch';
import { GUTTER } from '../../../theme/tokens';
import { FinishSheet } from './FinishSheet';
import { useLiveScoreExits } from './useLiveScoreExits';

export function LiveScoreHeader(openMatch: OpenMatch): ReactNode {
  const { match, score } = openMatch;
  const exits = useLiveScoreExits(match.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const exitLabel = score.matchWinner ? 'Close Live Score' : 'Minimize';

  return (
    <ScreenHeader
      title={formatLiveTitle(score)}
      leading={<IconButton icon="chevron-down" label={exitLabel} onPress={exits.goBack} />}
    >
      {!score.matchWinner && (
        <Button
          variant="link"
          label="Finish"
          onPress={() => setIsSheetOpen(true)}
          style={styles.finishButton}
        />
      )}
      {isSheetOpen && <FinishSheet {...openMatch} onClose={() => setIsSheetOpen(false)} />}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  finishButton: { marginRight: GUTTER },
});
