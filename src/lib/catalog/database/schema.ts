import { LANGUAGES } from '@/lib/i18n/languages';

import { TEXT_INDEX_SCHEMA } from './textIndex';

/** Raise it whenever a table changes, or what the import writes into one. */
const SCHEMA_VERSION = 2;

/** A database with another id is imported again. The text index has columns for each language. */
export const SCHEMA_ID = [SCHEMA_VERSION, ...LANGUAGES].join();

// `createDatabaseSource` reads `summary`, `resources` and `guides` in every older schema too.
export const CATALOG_SCHEMA = `
  -- One row: a CatalogSummary.
  CREATE TABLE summary (json TEXT NOT NULL);

  -- One row for each Guide, in the order of the feed.
  CREATE TABLE guides (json TEXT NOT NULL);

  CREATE TABLE resources (
    resource_key INTEGER PRIMARY KEY,
    json TEXT NOT NULL
  );

  -- Each resource's own id, and the ids of the records merged into it.
  CREATE TABLE resource_ids (
    id TEXT,
    is_alias INTEGER,
    resource_key INTEGER,
    PRIMARY KEY (id, is_alias, resource_key)
  ) WITHOUT ROWID;

  -- What lists filter and sort on. The rows are narrow and stored in order of
  -- latitude, so a radius reads one short run of the file.
  CREATE TABLE listings (
    scope TEXT,
    -- lat and lon are 0 in a resource that has no coordinates.
    lat REAL,
    lon REAL NOT NULL,
    resource_key INTEGER,
    -- These five are JSON arrays of strings.
    category_ids TEXT NOT NULL,
    service_type_ids TEXT NOT NULL,
    topic_ids TEXT NOT NULL,
    service_states TEXT NOT NULL,
    language_codes TEXT NOT NULL,
    state TEXT,
    cost_type TEXT,
    -- The JSON of ScheduleFields. NULL if they yield no opening status.
    schedule TEXT,
    has_phone INTEGER NOT NULL,
    abundant_service_type_id TEXT,
    -- A JSON object of the folded name by language.
    sort_names TEXT NOT NULL,
    PRIMARY KEY (scope, lat, resource_key)
  ) WITHOUT ROWID;

  CREATE UNIQUE INDEX listings_by_key ON listings (resource_key);
  -- For Home's counts with no location.
  CREATE INDEX listings_by_category ON listings (scope, category_ids);

  ${TEXT_INDEX_SCHEMA}`;
