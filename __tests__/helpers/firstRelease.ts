import { readFileSync } from 'node:fs';
import { createSqlFile } from './sqlFile';

/** A file that holds the frozen dump of that schema version. */
export async function openDump(version) {
  const file = await createSqlFile();
  file.exec(readFileSync(`__tests__/fixtures/schema-${version}.sql`, 'utf8'));
  return file;
}

const toIso = (ms) => new Date(ms).toISOString();

function insert(file, table, row) {
  const columns = Object.keys(row);
  file.query(
    `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`,
    Object.values(row),
  );
}

/** Writes a night into a schema 1 file as the first release did. A drink is a serving with `atMs`. */
export function insertFirstReleaseNight(file, startMs, drinks, fields = {}) {
  const id = `night-${startMs}`;
  const lastAt = toIso(Math.max(startMs, ...drinks.map(({ atMs }) => atMs)));
  const ending = {
    endedAt: lastAt,
    peakBacPct: 0.019,
    weightKg: 70,
    sex: 'male',
    eliminationRatePctPerH: 0.015,
  };
  insert(file, 'nights', {
    id,
    status: 'ended',
    startAt: toIso(startMs),
    maxBacPct: 0.05,
    firstMaxBacPct: 0.05,
    createdAt: toIso(startMs),
    updatedAt: lastAt,
    ...(fields.status !== 'active' && ending),
    ...fields,
  });
  drinks.forEach(({ atMs, ...serving }, index) => {
    const stamps = {
      consumedAt: toIso(atMs),
      createdAt: toIso(atMs + index),
      updatedAt: toIso(atMs + index),
    };
    const gramsAlcohol = ((serving.volumeMl * serving.abvPct) / 100) * 0.789;
    insert(file, 'drinks', {
      id: `${id}-${index}`,
      nightId: id,
      ...serving,
      gramsAlcohol,
      ...stamps,
    });
  });
  return id;
}
