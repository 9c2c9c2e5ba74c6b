import { STATE_NAME_BY_CODE } from '@/lib/geo/states';

import { foldText } from '../text/foldText';
import { VOCABULARIES } from '../vocabulary/lexicon';

export interface City {
  name: string;
  resourceCount: number;
}

/** Every key and city name is folded text. */
export interface Gazetteer {
  /** Every city, state and alias. */
  names: readonly string[];
  resourceCountByCity: ReadonlyMap<string, number>;
  stateCodeByName: ReadonlyMap<string, string>;
  nameByAlias: ReadonlyMap<string, string>;
}

/** `cities` may repeat a name, or have an empty one for the resources with no city. */
export function buildGazetteer(cities: readonly City[]): Gazetteer {
  const stateCodeByName = new Map(
    Array.from(STATE_NAME_BY_CODE, ([code, name]) => [foldText(name), code]),
  );
  const nameByAlias = new Map(
    Object.values(VOCABULARIES)
      .flatMap(({ cityAliases }) => Object.entries(cityAliases))
      .map(([alias, name]) => [foldText(alias), foldText(name)]),
  );

  const names = [...stateCodeByName.keys(), ...nameByAlias.keys()];
  const resourceCountByCity = new Map<string, number>();
  for (const { name, resourceCount } of cities) {
    if (name !== '') {
      names.push(name);
      resourceCountByCity.set(
        name,
        (resourceCountByCity.get(name) ?? 0) + resourceCount,
      );
    }
  }
  return { names, resourceCountByCity, stateCodeByName, nameByAlias };
}
