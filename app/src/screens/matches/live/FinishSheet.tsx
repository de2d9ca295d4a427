import { useState, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { getResultFromSets } from '../../../domain/scoring/matchSets';
import { formatLiveScore } from '../../../format/liveScoreText';
import type { OpenMatch } from '../../../hooks/useLiveMatch';
import { useServices } from '../../../services/ServicesContext';
import type { ConfirmOptions } from '../../../services/types';
import { ResultField } from '../ResultField';
import { useLiveScoreExits } from './useLiveScoreExits';

const DISCARD_CONFIRMATION: ConfirmOptions = {
  title: 'Discard This Match?',
  message: 'It stays in your history as abandoned. It cannot be resumed and counts in no stats.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep Match',
  isDestructive: true,
};

type FinishSheetProps = OpenMatch & { onClose: () => void };

export function FinishSheet({ match, log, score, onClose }: FinishSheetProps): ReactNode {
  const { dialogs } = useServices();
  const exits = useLiveScoreExits(match.id);
  const [result, setResult] = useState(getResultFromSets(score.sets));

  // On iOS, the sheet's Modal must be gone before the screen that presents it is removed.
  function closeAndExit(exitScreen: () => void): void {
    onClose();
    requestAnimationFrame(exitScreen);
  }

  async function confirmDiscard(): Promise<void> {
    if (await dialogs.confirm(DISCARD_CONFIRMATION)) closeAndExit(exits.discardMatch);
  }

  const discardButton = <Button variant="danger" label="Discard Match" onPress={confirmDiscard} />;

  if (log.points.length === 0) {
    return (
      <Sheet
        title="No Points Yet"
        onClose={onClose}
        footer={
          <>
            <Button label="Play It Later" onPress={() => closeAndExit(exits.cancelStart)} />
            <Button
              variant="secondary"
              label="Enter Result Instead"
              onPress={() => closeAndExit(exits.enterResult)}
            />
            {discardButton}
          </>
        }
      >
        <AppText color="secondaryText">
          Nothing has been scored, so this match can go back to your upcoming matches.
        </AppText>
      </Sheet>
    );
  }

  return (
    <Sheet
      title="Finish Early"
      onClose={onClose}
      footer={
        <>
          <Button
            label="Finish Match"
            onPress={() => closeAndExit(() => exits.finishMatch(result))}
          />
          {discardButton}
        </>
      }
    >
      <AppText color="secondaryText">
        Play stops at <AppText variant="bodyStrong">{formatLiveScore(score)}</AppText>. Every point
        and shot so far counts in your stats.
      </AppText>
      <ResultField value={result} onChange={setResult} />
    </Sheet>
  );
}
