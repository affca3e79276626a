import type { Pool } from 'pg';

import { getNameKey, type NameReport } from '../../src/models/foalNames';

/** Resolves after the report is committed. */
export async function insertReport(pool: Pool, { name, reason }: NameReport): Promise<void> {
  await pool.query(
    `INSERT INTO name_reports (name_key, reason) VALUES ($1, $2)
     ON CONFLICT (name_key, reason) DO UPDATE
     SET report_count = name_reports.report_count + 1, last_reported_on = current_date`,
    [getNameKey(name), reason],
  );
}

/** Returns those of `nameKeys` that have been reported. */
export async function findReportedKeys(pool: Pool, nameKeys: string[]): Promise<Set<string>> {
  // A named statement is prepared once for each connection.
  const { rows } = await pool.query<{ name_key: string }>({
    name: 'find-reported-keys',
    text: 'SELECT name_key FROM name_reports WHERE name_key = ANY($1)',
    values: [nameKeys],
  });
  return new Set(rows.map((row) => row.name_key));
}
