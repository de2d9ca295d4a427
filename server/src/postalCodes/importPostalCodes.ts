import { sql } from 'drizzle-orm';

import { type Database, runWithConnection } from '../database/connection';
import { selectPostalCodeRows } from '../database/repositories/postalCodes';
import { readGeoNamesFile } from './readGeoNamesFile';

type ProgressListener = (filePath: string, placeCount: number) => void;

async function stageFile(
  database: Database,
  filePath: string,
  onProgress: ProgressListener,
): Promise<void> {
  let placeCount = 0;
  for await (const rows of readGeoNamesFile(filePath)) {
    await database.execute(sql`INSERT INTO staged_places ${selectPostalCodeRows(rows)}`);
    placeCount += rows.length;
    onProgress(filePath, placeCount);
  }
  if (placeCount === 0) {
    throw new Error('the file has no postal code with coordinates');
  }
}

/** A code can cover many places. The one nearest to their median position represents it. */
const UPSERT_STAGED_PLACES = sql`
  INSERT INTO postal_codes (source, country, prefix, place_name, lat, lon)
  SELECT DISTINCT ON (country, prefix) 'imported', country, prefix, place_name, lat, lon
  FROM staged_places
  JOIN (
    SELECT country, prefix, point(
      percentile_cont(0.5) WITHIN GROUP (ORDER BY lon),
      percentile_cont(0.5) WITHIN GROUP (ORDER BY lat)
    ) AS median
    FROM staged_places GROUP BY country, prefix
  ) AS medians USING (country, prefix)
  ORDER BY country, prefix, point(lon, lat) <-> median, length(place_name), place_name
  ON CONFLICT (country, prefix) DO UPDATE
  SET (source, place_name, lat, lon) =
    (excluded.source, excluded.place_name, excluded.lat, excluded.lon)`;

/**
 * Adds or updates the codes in GeoNames files, and returns their count. All files are read into
 * a temporary table first, so an error in any of them changes nothing.
 */
export function importPostalCodes(
  databaseUrl: string,
  filePaths: string[],
  onProgress: ProgressListener,
): Promise<number> {
  return runWithConnection(databaseUrl, async (database) => {
    await database.execute(sql`
      CREATE TEMPORARY TABLE staged_places
        (country text, prefix text, place_name text, lat float8, lon float8)`);
    for (const filePath of filePaths) {
      await stageFile(database, filePath, onProgress).catch((cause: unknown) => {
        throw new Error(`Nothing was imported, because of ${filePath}`, { cause });
      });
    }
    const { rowCount } = await database.execute(UPSERT_STAGED_PLACES);
    return rowCount ?? 0;
  });
}
