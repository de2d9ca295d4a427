import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { JournalEntry } from '../../domain/journal/types';
import { formatShortDate } from '../../format/dates';
import { formatEntryPreview } from '../../format/journalLabels';
import { useToday } from '../../hooks/useClock';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Column, Row } from '../Layout';
import { Pill } from '../Pill';

const VISIBLE_TAG_COUNT = 4;

export function EntryPreview({ entry }: { entry: JournalEntry }): ReactNode {
  const today = useToday();
  const { heading, excerpt } = formatEntryPreview(entry);
  const hiddenTagCount = entry.tags.length - VISIBLE_TAG_COUNT;

  return (
    <Column gap={spacing.xs}>
      <Row align="baseline">
        <AppText variant="headline" numberOfLines={2} style={styles.heading}>
          {heading}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {formatShortDate(entry.createdDate, today)}
        </AppText>
      </Row>
      {excerpt !== '' && (
        <AppText color="secondaryText" numberOfLines={2}>
          {excerpt}
        </AppText>
      )}
      {entry.tags.length > 0 && (
        <Row wrap gap={spacing.xs} style={styles.tags}>
          {entry.tags.slice(0, VISIBLE_TAG_COUNT).map((tag) => (
            <Pill key={tag} label={tag} />
          ))}
          {hiddenTagCount > 0 && <Pill label={`+${hiddenTagCount}`} />}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  tags: { marginTop: spacing.xs },
});
