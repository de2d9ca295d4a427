import { and, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';

import type { PostalCodeRepository, PostalCodeRow } from '../../postalCodes/types';
import type { Database } from '../connection';
import { postalCodes } from '../schema';

/** A SELECT of `rows`, which are sent as one JSON parameter. */
export function selectPostalCodeRows(rows: PostalCodeRow[]): SQL {
  return sql`
    SELECT country, prefix, "placeName", lat, lon
    FROM json_to_recordset(${JSON.stringify(rows)})
      AS (country text, prefix text, "placeName" text, lat float8, lon float8)`;
}

export function createPostalCodeRepository(database: Database): PostalCodeRepository {
  return {
    async findByLongestPrefix(country, prefixes) {
      const [place] = await database
        .select({ placeName: postalCodes.placeName, lat: postalCodes.lat, lon: postalCodes.lon })
        .from(postalCodes)
        .where(and(eq(postalCodes.country, country), inArray(postalCodes.prefix, prefixes)))
        .orderBy(desc(sql`length(${postalCodes.prefix})`))
        .limit(1);
      return place;
    },
    async hasCountry(country) {
      const rows = await database
        .select()
        .from(postalCodes)
        .where(eq(postalCodes.country, country))
        .limit(1);
      return rows.length > 0;
    },
  };
}
