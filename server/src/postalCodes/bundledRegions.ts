import { z } from 'zod';

import regionsByCountry from '../../data/postalRegions.json';
import type { PostalCodeRow } from './types';

const regionTableSchema = z.record(
  z.string(),
  z.array(z.tuple([z.string(), z.string(), z.number(), z.number()])),
);

/** Expands the table that data/README.md describes to one row a prefix. */
export function listBundledRegions(): PostalCodeRow[] {
  return Object.entries(regionTableSchema.parse(regionsByCountry)).flatMap(([country, regions]) =>
    regions.flatMap(([prefixes, placeName, lat, lon]) =>
      prefixes.split(' ').map((prefix) => ({ country, prefix, placeName, lat, lon })),
    ),
  );
}
