import { groupBy } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { getStateName } from '@/lib/geo/states';
import { createTownKey } from '@/lib/geo/townTableFormat';
import type { Town } from '@/lib/geo/types';
import { LANGUAGES } from '@/lib/i18n/languages';

const LOCALES_DIRECTORY = path.join(__dirname, '../../src/lib/i18n/locales');

/** Maps an English name to its other names. "Portland" means every town and state of that name, "Portland, OR" one town, and "WA" one state. */
const townNamesSchema = z.record(z.string(), z.array(z.string().min(1)));

function findReferencedTowns(
  townsByKey: Record<string, Town[]>,
  reference: string,
): Town[] {
  const stateName = getStateName(reference);
  if (stateName !== null) {
    return (townsByKey[createTownKey(stateName)] ?? []).filter(
      ({ kind }) => kind === 'state',
    );
  }

  const [name = '', state] = reference.split(', ');
  return (townsByKey[createTownKey(name)] ?? []).filter(
    (town) =>
      state === undefined || (town.kind === 'town' && town.state === state),
  );
}

/** Reads the townNames.json of every language. Throws if one refers to a town that is not in `towns`. */
export function loadAliasesByTown(towns: Town[]): Map<Town, string[]> {
  const townsByKey = groupBy(towns, ({ name }) => createTownKey(name));
  const aliasesByTown = new Map<Town, string[]>();
  for (const language of LANGUAGES) {
    const filePath = path.join(LOCALES_DIRECTORY, language, 'townNames.json');
    const townNames = townNamesSchema.parse(
      JSON.parse(readFileSync(filePath, 'utf8')),
    );

    for (const [reference, aliases] of Object.entries(townNames)) {
      const referencedTowns = findReferencedTowns(townsByKey, reference);
      if (referencedTowns.length === 0) {
        throw new Error(`Unknown town "${reference}" in ${filePath}`);
      }
      for (const town of referencedTowns) {
        aliasesByTown.set(town, [
          ...(aliasesByTown.get(town) ?? []),
          ...aliases,
        ]);
      }
    }
  }
  return aliasesByTown;
}
