import { capitalize, chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { addShot, getCurrentPointShots, toggleShotOutcome } from '../../../domain/scoring/matchLog';
import { SHOT_TYPES, type MatchLog, type ShotType } from '../../../domain/scoring/types';
import { SHOT_TYPE_LABELS } from '../../../format/shotLabels';
import { useStores } from '../../../stores/StoresContext';
import { GUTTER, spacing } from '../../../theme/tokens';
import { ShotPills } from './ShotPills';
import { TagButton } from './TagButton';

const BUTTON_GAP = 6;
const SHOT_TYPE_ROWS = chunk(SHOT_TYPES, 4);
const TOGGLED_OUTCOMES = ['winner', 'error'] as const;

type ShotTagsCardProps = { log: MatchLog; isCompact: boolean };

export function ShotTagsCard({ log, isCompact }: ShotTagsCardProps): ReactNode {
  const { liveMatch } = useStores();
  const shots = getCurrentPointShots(log);
  const newestShot = shots.at(-1);
  const title = log.points.length === 0 ? 'Your shot, first point' : 'Your shot, last point';

  function renderTypeButton(type: ShotType): ReactNode {
    return (
      <TagButton
        key={type}
        label={SHOT_TYPE_LABELS[type]}
        appearance={type === newestShot?.type ? 'highlighted' : 'plain'}
        onPress={() => liveMatch.editLog((current) => addShot(current, type))}
        style={!isCompact && styles.gridButton}
      />
    );
  }

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      {isCompact ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.typeLine}>
          <Row gap={BUTTON_GAP}>{SHOT_TYPES.map(renderTypeButton)}</Row>
        </ScrollView>
      ) : (
        <>
          <AppText role="heading" variant="overline" color="secondaryText" style={styles.title}>
            {title}
          </AppText>
          {SHOT_TYPE_ROWS.map((types) => (
            <Row key={types[0]} gap={BUTTON_GAP}>
              {types.map(renderTypeButton)}
            </Row>
          ))}
        </>
      )}
      <Row gap={BUTTON_GAP}>
        <ShotPills shots={shots} emptyText={isCompact ? title : 'Tap a shot to tag it'} />
        {TOGGLED_OUTCOMES.map((outcome) => (
          <TagButton
            key={outcome}
            role="checkbox"
            label={capitalize(outcome)}
            aria-checked={newestShot?.outcome === outcome}
            appearance={newestShot?.outcome === outcome ? outcome : 'outlined'}
            disabled={!newestShot}
            onPress={() => liveMatch.editLog((current) => toggleShotOutcome(current, outcome))}
            style={!isCompact && styles.wideOutcomeButton}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: BUTTON_GAP, marginTop: spacing.sm, padding: GUTTER },
  compactCard: { padding: spacing.sm },
  title: { marginBottom: 2 },
  typeLine: { flexGrow: 0 },
  gridButton: { flexGrow: 1, flexShrink: 1 },
  wideOutcomeButton: { minWidth: 72 },
});
