import { LANGUAGES } from '@/lib/i18n/languages';

/** Raise it whenever a table changes, or what the import writes into one. */
const SCHEMA_VERSION = 5;

/** A database with another id is imported again. Some tables have columns for each language. */
export const SCHEMA_ID = [SCHEMA_VERSION, ...LANGUAGES].join();

const NAME_COLUMNS = LANGUAGES.map((code) => `name_${code}`).join();
const DESCRIPTION_COLUMNS = NAME_COLUMNS.replaceAll('name_', 'description_');

// `createDatabaseSource` reads `summary`, `guides` and `resources` in every older schema too.
export const CATALOG_SCHEMA = `
  CREATE TABLE summary (json TEXT NOT NULL);
  CREATE TABLE guides (json TEXT NOT NULL);
  CREATE TABLE resources (resource_key INTEGER PRIMARY KEY, json TEXT NOT NULL);

  -- What lists filter and sort on. The rows are narrow and stored by position,
  -- so a radius reads one short run of the file for each degree of longitude.
  CREATE TABLE listings (
    -- lat and lon are 0 in a resource that has no coordinates.
    scope TEXT, lon_band INTEGER, lat REAL, lon REAL, resource_key INTEGER,
    -- JSON arrays of strings.
    category_ids TEXT, service_type_ids TEXT, topic_ids TEXT,
    service_states TEXT, language_codes TEXT,
    state TEXT, cost_type TEXT, has_phone INTEGER, abundant_service_type_id TEXT,
    -- The JSON of ScheduleFields. NULL if they yield no opening status.
    schedule TEXT,
    -- Folded. NULL where the name has no translation.
    ${NAME_COLUMNS},
    PRIMARY KEY (scope, lon_band, lat, resource_key)
  ) WITHOUT ROWID;

  -- The text is folded and stemmed before it is indexed, so the tokenizer only splits at spaces.
  CREATE VIRTUAL TABLE text_index USING fts5(
    ${NAME_COLUMNS}, ${DESCRIPTION_COLUMNS}, city, acronyms,
    content = '', tokenize = "ascii tokenchars '_'", detail = column, columnsize = 0
  );`;

/** Runs after the last record, and derives the indexes from the tables above. */
export const INDEX_SCRIPT = `
  -- Merges the index's segments, each of which a lookup would otherwise read.
  INSERT INTO text_index (text_index) VALUES ('optimize');
  CREATE UNIQUE INDEX listings_by_key ON listings (resource_key);
  -- For Home with no location. The planner would also use an index for a radius, 30 times slower.
  CREATE TABLE category_counts AS
  SELECT scope, category_ids, count(*) AS row_count FROM listings GROUP BY 1, 2;

  -- Each resource's own id, then the ids of the records merged into it.
  CREATE TABLE resource_ids (id PRIMARY KEY, resource_key) WITHOUT ROWID;
  INSERT OR IGNORE INTO resource_ids
  SELECT json ->> 'id', resource_key FROM resources UNION ALL
  SELECT value, resource_key FROM resources, json_each(resources.json, '$.aliasIds');

  CREATE TABLE names (name, resource_key, PRIMARY KEY (name, resource_key)) WITHOUT ROWID;
  INSERT OR IGNORE INTO names SELECT value, resource_key
  FROM listings, json_each(json_array(${NAME_COLUMNS})) WHERE value <> '' ORDER BY value;

  -- A copy, because fts5vocab counts a word's records on each read.
  CREATE VIRTUAL TABLE text_index_terms USING fts5vocab(text_index, row);
  CREATE TABLE words (word TEXT PRIMARY KEY, resource_count INTEGER) WITHOUT ROWID;
  INSERT INTO words SELECT term, doc FROM text_index_terms WHERE term NOT GLOB '_*';`;
