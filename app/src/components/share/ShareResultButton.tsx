import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CompletedMatch } from '../../domain/matches/types';
import { useFileShare } from '../../hooks/useFileShare';
import { ThemeProvider, useTheme } from '../../theme/ThemeContext';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { ResultImage } from './ResultImage';

type MatchProps = { match: CompletedMatch };

export function ShareResultButton({ match }: MatchProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon="share-outline" label="Share Result" onPress={() => setIsOpen(true)} />
      {isOpen && <ShareResultSheet match={match} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ShareResultSheet({ match, onClose }: MatchProps & { onClose: () => void }): ReactNode {
  const { accentName } = useTheme();
  const imageRef = useRef<View>(null);
  const { shareFile, hasFailed } = useFileShare((files) =>
    files.shareViewImage(`tanteo-match-${match.playedDate}.png`, imageRef),
  );
  const footer = (
    <>
      {hasFailed && (
        <Banner
          tone="danger"
          message="The image could not be shared. Check that your phone has free space, then try again."
        />
      )}
      <Button label="Share Image" icon="share-outline" onPress={shareFile} />
    </>
  );

  return (
    <Sheet title="Share Result" onClose={onClose} footer={footer}>
      {/* Only the preview is rounded: chat apps fill transparent corners with white. */}
      <Card style={styles.preview}>
        <View ref={imageRef} collapsable={false}>
          <ThemeProvider mode="dark" accentName={accentName}>
            <ResultImage match={match} />
          </ThemeProvider>
        </View>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { padding: 0, overflow: 'hidden' },
});
