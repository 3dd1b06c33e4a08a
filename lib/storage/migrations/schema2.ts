// SQLite cannot change a CHECK, so `profile` and `nights` are rebuilt. The verdicts written here
// are corrected by the runner before it commits.
export const SCHEMA_2 = `
  CREATE TABLE new_profile (
    id TEXT PRIMARY KEY,
    weightKg REAL NOT NULL CHECK (weightKg BETWEEN 30 AND 300),
    sex TEXT NOT NULL CHECK (sex IN ('female', 'male')),
    eliminationRatePctPerH REAL NOT NULL CHECK (eliminationRatePctPerH BETWEEN 0.01 AND 0.02),
    standardDrinkGrams REAL NOT NULL CHECK (standardDrinkGrams BETWEEN 5 AND 30),
    displayUnit TEXT NOT NULL CHECK (displayUnit IN ('pct', 'permille')),
    clock24 INTEGER NOT NULL CHECK (clock24 IN (0, 1)),
    weightUnit TEXT NOT NULL CHECK (weightUnit IN ('kg', 'lb', 'st')),
    volumeUnit TEXT NOT NULL CHECK (volumeUnit IN ('ml', 'cl', 'floz')),
    ageConfirmedAt TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    region TEXT
  ) STRICT;
  INSERT INTO new_profile SELECT *, NULL FROM profile;
  DROP TABLE profile;
  ALTER TABLE new_profile RENAME TO profile;
  CREATE UNIQUE INDEX one_profile ON profile ((1));

  CREATE TABLE new_nights (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL CHECK (status IN ('active', 'ended')),
    startAt TEXT NOT NULL UNIQUE,
    plannedEndAt TEXT,
    maxBacPct REAL NOT NULL CHECK (maxBacPct BETWEEN 0.01 AND 0.15),
    firstMaxBacPct REAL NOT NULL CHECK (firstMaxBacPct BETWEEN 0.01 AND 0.15),
    maxRaisedAt TEXT,
    endedAt TEXT,
    peakBacPct REAL CHECK (peakBacPct >= 0),
    weightKg REAL CHECK (weightKg BETWEEN 30 AND 300),
    sex TEXT CHECK (sex IN ('female', 'male')),
    eliminationRatePctPerH REAL CHECK (eliminationRatePctPerH BETWEEN 0.01 AND 0.02),
    autoEndNotice TEXT CHECK (autoEndNotice IN ('pending', 'dismissed')),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    maxChanges TEXT NOT NULL CHECK (json_valid(maxChanges)),
    confirmedAt TEXT NOT NULL,
    drinkCount INTEGER NOT NULL,
    totalGrams REAL NOT NULL,
    peakCarriedIn INTEGER CHECK (peakCarriedIn IN (0, 1)),
    minutesAboveMax INTEGER CHECK (minutesAboveMax >= 0),
    judgedMaxBacPct REAL,
    CHECK (status = 'active' OR (
      endedAt IS NOT NULL AND weightKg IS NOT NULL AND sex IS NOT NULL
      AND eliminationRatePctPerH IS NOT NULL AND peakBacPct IS NOT NULL
      AND peakCarriedIn IS NOT NULL AND minutesAboveMax IS NOT NULL AND judgedMaxBacPct IS NOT NULL
    ))
  ) STRICT;
  INSERT INTO new_nights SELECT
    *,
    iif(maxBacPct = firstMaxBacPct, '[]', json_array(
      json_object('at', coalesce(maxRaisedAt, updatedAt), 'maxBacPct', maxBacPct)
    )),
    coalesce(maxRaisedAt, createdAt),
    (SELECT count(*) FROM drinks WHERE nightId = nights.id),
    (SELECT total(gramsAlcohol) FROM drinks WHERE nightId = nights.id),
    iif(status = 'ended', 0, NULL),
    iif(status = 'ended', 0, NULL),
    iif(status = 'ended', maxBacPct, NULL)
  FROM nights;
  DROP TABLE nights;
  ALTER TABLE new_nights RENAME TO nights;
  CREATE UNIQUE INDEX one_active_night ON nights (status) WHERE status = 'active';
  CREATE INDEX pending_notices ON nights (startAt) WHERE autoEndNotice = 'pending';

  ALTER TABLE drinks ADD COLUMN share REAL NOT NULL DEFAULT 1 CHECK (share > 0 AND share <= 1);
  CREATE INDEX drinks_by_time ON drinks (consumedAt);
`;
