import { FACILITY_NAMES, type NearbyClub } from '@tanteo/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { RowGroup } from '../../../components/RowGroup';
import { MAX_COMPARED_CLUB_COUNT } from '../../../domain/booking/clubSearch';
import { FACILITY_LABELS } from '../../../format/bookingLabels';
import { useDistanceFormat } from '../../../hooks/useDistanceFormat';
import { GUTTER, spacing } from '../../../theme/tokens';

const MAX_FONT_SCALE = 1.3;

/** An `icon` is drawn instead of `text`, which screen readers still announce. */
type Cell = { text: string; icon?: IconName; isBest: boolean };
type TableRow = { label: string; getCell: (club: NearbyClub) => Cell };

const AVAILABLE_CELL: Cell = { text: 'yes', icon: 'checkmark-circle', isBest: true };
const MISSING_CELL: Cell = { text: 'no', icon: 'remove', isBest: false };

function buildRows(
  clubs: NearbyClub[],
  formatDistance: (distanceKm: number) => string,
): TableRow[] {
  const minDistanceKm = Math.min(...clubs.map(({ distanceKm }) => distanceKm));

  function buildCountRow(label: string, getCount: (club: NearbyClub) => number): TableRow {
    const maxCount = Math.max(...clubs.map(getCount));
    return {
      label,
      getCell: (club) => ({
        text: String(getCount(club)),
        isBest: maxCount > 0 && getCount(club) === maxCount,
      }),
    };
  }

  return [
    {
      label: 'Distance',
      getCell: ({ distanceKm }) => ({
        text: formatDistance(distanceKm),
        isBest: distanceKm === minDistanceKm,
      }),
    },
    buildCountRow('Courts', (club) => club.indoorCourtCount + club.outdoorCourtCount),
    buildCountRow('Indoor', (club) => club.indoorCourtCount),
    buildCountRow('Outdoor', (club) => club.outdoorCourtCount),
    ...FACILITY_NAMES.map((name): TableRow => ({
      label: FACILITY_LABELS[name],
      getCell: ({ facilities }) => (facilities[name] ? AVAILABLE_CELL : MISSING_CELL),
    })),
  ];
}

/** A column for each club. The best value of each row is emphasized. */
export function ComparisonTable({ clubs }: { clubs: NearbyClub[] }): ReactNode {
  const rows = buildRows(clubs, useDistanceFormat());

  return (
    <RowGroup>
      <Row aria-hidden gap={spacing.xs} style={styles.row}>
        <Column style={styles.label} />
        {clubs.map(({ id, name }) => (
          <Column key={id} fill>
            <AppText
              variant={clubs.length === MAX_COMPARED_CLUB_COUNT ? 'footnote' : 'caption'}
              align="center"
              numberOfLines={4}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.clubName}
            >
              {name}
            </AppText>
          </Column>
        ))}
      </Row>
      {rows.map(({ label, getCell }) => (
        <Row key={label} gap={spacing.xs} style={styles.row}>
          <AppText
            aria-hidden
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.label}
          >
            {label}
          </AppText>
          {clubs.map((club) => (
            <TableCell key={club.id} label={`${label}, ${club.name}`} {...getCell(club)} />
          ))}
        </Row>
      ))}
    </RowGroup>
  );
}

function TableCell({ label, text, icon, isBest }: Cell & { label: string }): ReactNode {
  return (
    <Column fill align="center" accessible aria-label={`${label}: ${text}`}>
      {icon ? (
        <Icon name={icon} color={isBest ? 'accent' : 'secondaryText'} />
      ) : (
        <AppText
          variant={isBest ? 'bodyStrong' : 'body'}
          color={isBest ? 'accent' : 'text'}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {text}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.sm, paddingVertical: GUTTER },
  clubName: { fontWeight: '700' },
  label: { width: '21%' },
});
