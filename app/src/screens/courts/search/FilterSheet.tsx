import { FACILITY_NAMES, type ClubFilters } from '@tanteo/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FACILITY_ICONS } from '../../../components/booking/facilityIcons';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { SegmentedField } from '../../../components/form/SegmentedField';
import { Row } from '../../../components/Layout';
import type { Option } from '../../../components/option';
import { Sheet } from '../../../components/Sheet';
import { countActiveFilters } from '../../../domain/booking/clubSearch';
import { FACILITY_LABELS } from '../../../format/bookingLabels';
import { formatQuantity } from '../../../format/numbers';

const COURT_TYPE_OPTIONS: Option<ClubFilters['courtType']>[] = [
  { value: undefined, label: 'Either' },
  { value: 'indoor', label: 'Indoor' },
  { value: 'outdoor', label: 'Outdoor' },
];

const COURT_COUNT_OPTIONS: Option<ClubFilters['minCourtCount']>[] = [
  { value: undefined, label: 'Any' },
  ...[2, 4, 6, 8].map((courtCount) => ({ value: courtCount, label: `${courtCount}+` })),
];

type FilterSheetProps = {
  filters: ClubFilters;
  /** The number of clubs that match `filters`, once it is known. */
  clubCount: number | undefined;
  onChange: (filters: ClubFilters) => void;
  onClose: () => void;
};

export function FilterSheet({
  filters,
  clubCount,
  onChange,
  onClose,
}: FilterSheetProps): ReactNode {
  const footer = (
    <Row align="stretch">
      <Button
        variant="neutral"
        label="Reset"
        isDisabled={countActiveFilters(filters) === 0}
        onPress={() => onChange({})}
        style={styles.resetButton}
      />
      <Button
        label={`Show ${clubCount === undefined ? 'Clubs' : formatQuantity(clubCount, 'Club')}`}
        onPress={onClose}
        style={styles.showButton}
      />
    </Row>
  );

  return (
    <Sheet title="Filters" onClose={onClose} footer={footer}>
      <SegmentedField
        label="Court type"
        options={COURT_TYPE_OPTIONS}
        value={filters.courtType}
        onChange={(courtType) => onChange({ ...filters, courtType })}
      />
      <SegmentedField
        label={filters.courtType ? `Number of ${filters.courtType} courts` : 'Number of courts'}
        options={COURT_COUNT_OPTIONS}
        value={filters.minCourtCount}
        onChange={(minCourtCount) => onChange({ ...filters, minCourtCount })}
      />
      <Field label="Facilities">
        <ChipRow>
          {FACILITY_NAMES.map((name) => (
            <Chip
              key={name}
              role="checkbox"
              icon={filters[name] ? 'checkmark' : FACILITY_ICONS[name]}
              label={FACILITY_LABELS[name]}
              isSelected={filters[name]}
              onPress={() => onChange({ ...filters, [name]: !filters[name] })}
              style={styles.facility}
            />
          ))}
        </ChipRow>
      </Field>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  facility: { flexBasis: '40%', flexGrow: 1 },
  resetButton: { flex: 1 },
  showButton: { flex: 2 },
});
