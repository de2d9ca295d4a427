import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { AXIS_LABEL_WIDTH } from './plotLayout';

const LABEL_WIDTH = 64;
/** How far the box of the last label may extend into the card's padding. */
const MAX_OVERHANG = 18;

type ColumnLabelsProps = { labels: readonly string[]; width: number };

/** Draws as many evenly spaced labels as fit in `width`, always including the last. */
export function ColumnLabels({ labels, width }: ColumnLabelsProps): ReactNode {
  const columnWidth = width / labels.length;
  const interval = Math.ceil(LABEL_WIDTH / columnWidth);
  const maxLeft = width + MAX_OVERHANG - LABEL_WIDTH;

  return (
    <View aria-hidden style={styles.labels}>
      {labels.map((label, index) => {
        if ((labels.length - 1 - index) % interval !== 0) return null;
        const left = Math.min((index + 0.5) * columnWidth - LABEL_WIDTH / 2, maxLeft);
        return (
          <AppText
            key={index}
            variant="footnote"
            color="secondaryText"
            align="center"
            allowFontScaling={false}
            style={[styles.label, { left }]}
          >
            {label}
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { height: 17, marginLeft: AXIS_LABEL_WIDTH },
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
});
