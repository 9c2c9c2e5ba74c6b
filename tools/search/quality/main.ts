import { Command } from 'commander';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { loadBundledFeed } from '@/lib/catalog/bundledFeed';
import { bundledZipLookup } from '@/lib/geo/zipTable';
import { LANGUAGES } from '@/lib/i18n/languages';

import {
  isAnsweredCorrectly,
  type LabelledQuery,
  QUERY_KINDS,
  querySetSchema,
} from './querySets';
import { formatTable } from '../../catalog/formatTable';
import { createSearch, type Search } from '../createSearch';

const SET_DIRECTORY = path.join(__dirname, 'sets');
const USER_ZIP = '60601';

interface SetScore {
  name: string;
  queries: LabelledQuery[];
  failures: LabelledQuery[];
}

async function scoreSet(search: Search, filePath: string): Promise<SetScore> {
  const name = path.basename(filePath, '.json');
  const language = LANGUAGES.find((code) => name.split('-').includes(code));
  if (language === undefined) {
    throw new Error(
      `File name "${name}" has none of the language codes ${LANGUAGES.join(', ')}`,
    );
  }

  const queries = querySetSchema.parse(
    JSON.parse(readFileSync(filePath, 'utf8')),
  );
  const failures = [];
  for (const labelledQuery of queries) {
    if (
      !isAnsweredCorrectly(
        labelledQuery,
        await search(labelledQuery.query, language),
      )
    ) {
      failures.push(labelledQuery);
    }
  }
  return { name, queries, failures };
}

function formatScores({ name, queries, failures }: SetScore): string[] {
  const cells = QUERY_KINDS.map((kind) => {
    const queryCount = queries.filter((query) => query.kind === kind).length;
    const passCount =
      queryCount - failures.filter((query) => query.kind === kind).length;
    return queryCount === 0
      ? ''
      : `${passCount}/${queryCount} ${Math.round((100 * passCount) / queryCount)}%`;
  });
  return [name, ...cells];
}

async function printScores(
  filePaths: string[],
  options: { failures?: boolean },
): Promise<void> {
  const search = await createSearch(
    loadBundledFeed(),
    bundledZipLookup.findByZip(USER_ZIP),
  );
  const setPaths =
    filePaths.length > 0
      ? filePaths
      : readdirSync(SET_DIRECTORY).map((name) =>
          path.join(SET_DIRECTORY, name),
        );
  const scores = await Promise.all(
    setPaths.map((filePath) => scoreSet(search, filePath)),
  );

  console.log(
    formatTable([['Set', ...QUERY_KINDS], ...scores.map(formatScores)]).join(
      '\n',
    ),
  );
  for (const { name, failures } of options.failures ? scores : []) {
    failures.forEach((failure) => console.log(name, JSON.stringify(failure)));
  }
}

void new Command('search:quality')
  .description(
    'print the share of labelled queries that search answers correctly',
  )
  .argument(
    '[files...]',
    'query sets, named like "es-1.json" (default: those in the repository)',
  )
  .option('--failures', 'also print each query that fails')
  .action(printScores)
  .parseAsync();
