export const SCHEMA_1 = `
  CREATE TABLE profile (
    id TEXT PRIMARY KEY,
    weightKg REAL NOT NULL CHECK (weightKg BETWEEN 30 AND 300),
    sex TEXT NOT NULL CHECK (sex IN ('female', 'male')),
    eliminationRatePctPerH REAL NOT NULL CHECK (eliminationRatePctPerH BETWEEN 0.01 AND 0.02),
    standardDrinkGrams REAL NOT NULL CHECK (standardDrinkGrams BETWEEN 5 AND 30),
    displayUnit TEXT NOT NULL CHECK (displayUnit IN ('pct', 'permille')),
    clock24 INTEGER NOT NULL CHECK (clock24 IN (0, 1)),
    weightUnit TEXT NOT NULL CHECK (weightUnit IN ('kg', 'lb')),
    volumeUnit TEXT NOT NULL CHECK (volumeUnit IN ('ml', 'floz')),
    ageConfirmedAt TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE UNIQUE INDEX one_profile ON profile ((1));

  CREATE TABLE nights (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL CHECK (status IN ('active', 'ended')),
    startAt TEXT NOT NULL UNIQUE,
    plannedEndAt TEXT CHECK (plannedEndAt > startAt),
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
    CHECK (status = 'active' OR (
      endedAt IS NOT NULL AND peakBacPct IS NOT NULL AND weightKg IS NOT NULL
      AND sex IS NOT NULL AND eliminationRatePctPerH IS NOT NULL
    ))
  ) STRICT;
  CREATE UNIQUE INDEX one_active_night ON nights (status) WHERE status = 'active';
  CREATE INDEX pending_notices ON nights (startAt) WHERE autoEndNotice = 'pending';

  CREATE TABLE drinks (
    id TEXT PRIMARY KEY,
    nightId TEXT NOT NULL REFERENCES nights (id) ON DELETE CASCADE,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    volumeMl REAL NOT NULL CHECK (volumeMl BETWEEN 1 AND 2000),
    abvPct REAL NOT NULL CHECK (abvPct BETWEEN 0.1 AND 96),
    gramsAlcohol REAL NOT NULL CHECK (gramsAlcohol > 0),
    consumedAt TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  ) STRICT;
  CREATE INDEX drinks_by_night ON drinks (nightId);

  CREATE TABLE presets (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    volumeMl REAL NOT NULL CHECK (volumeMl BETWEEN 1 AND 2000),
    abvPct REAL NOT NULL CHECK (abvPct BETWEEN 0.1 AND 96),
    lastUsedAt TEXT NOT NULL
  ) STRICT;
`;
