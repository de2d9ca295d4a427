import { SLOT_GRID_DAY_COUNT } from '@tanteo/contract';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPageStart } from '../../domain/booking/slotGrid';
import { addLocalDays, type LocalDate } from '../../domain/calendar/localDate';
import { formatLongDay } from '../../format/dates';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';
import { DateTile } from './DateTile';

const DAY_PADDING = 2;

type DayStripProps = {
  firstDate: LocalDate;
  lastDate: LocalDate;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
};

/** Chooses a day from `firstDate` to `lastDate`, 7 days a page. Paging chooses the page's first day. */
export function DayStrip({ firstDate, lastDate, value, onChange }: DayStripProps): ReactNode {
  const pageStart = getPageStart(firstDate, value);
  const nextPageStart = addLocalDays(pageStart, SLOT_GRID_DAY_COUNT);
  const dates = range(SLOT_GRID_DAY_COUNT).map((dayIndex) => addLocalDays(pageStart, dayIndex));

  return (
    <View>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label="Previous Week"
          size={20}
          isDisabled={pageStart <= firstDate}
          onPress={() => onChange(addLocalDays(pageStart, -SLOT_GRID_DAY_COUNT))}
        />
        <AppText role="heading" variant="bodyStrong" align="center">
          {formatLongDay(value)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label="Next Week"
          size={20}
          isDisabled={nextPageStart > lastDate}
          onPress={() => onChange(nextPageStart)}
        />
      </Row>
      <Row role="radiogroup" aria-label="Day" gap={0} style={styles.days}>
        {dates.map((date) => (
          <Touchable
            key={date}
            role="radio"
            aria-label={formatLongDay(date)}
            aria-checked={date === value}
            disabled={date > lastDate}
            onPress={() => onChange(date)}
            style={styles.day}
          >
            <DateTile
              date={date}
              fill={date === value ? 'accent' : 'surface'}
              style={styles.tile}
            />
          </Touchable>
        ))}
      </Row>
    </View>
  );
}

// Padding instead of a gap keeps the space between the tiles inside the touch targets.
const styles = StyleSheet.create({
  days: { marginHorizontal: -DAY_PADDING },
  day: { flex: 1, paddingHorizontal: DAY_PADDING },
  tile: { minWidth: 0 },
});
