import { splitFoldedWords } from '@/lib/search/text/foldText';

import { getStateName } from './states';
import { findTownsByKey, findTownsByKeyPrefix } from './townTable';
import { createTownKey, TOWN_PREFIX_LENGTH } from './townTableFormat';
import type { Town } from './types';

/** "Northern Mariana Islands" */
const MAX_STATE_WORD_COUNT = 3;

/** Returns the towns and states called `name` in any of the app's languages, largest first. */
export function findTownsAndStates(name: string): Town[] {
  return findTownsByKey(createTownKey(name));
}

export function findTowns(name: string): Town[] {
  return findTownsAndStates(name).filter(({ kind }) => kind === 'town');
}

/** Returns the towns called `name` in a state whose code or name starts with `stateText`. */
function findTownsInState(name: string, stateText: string): Town[] {
  const stateKey = createTownKey(stateText);
  const namedStates = findTownsByKeyPrefix(stateKey)
    .filter(({ kind }) => kind === 'state')
    .map(({ state }) => state);

  return findTowns(name).filter(
    ({ state }) =>
      state.startsWith(stateText.toUpperCase()) ||
      createTownKey(getStateName(state) ?? '').startsWith(stateKey) ||
      namedStates.includes(state),
  );
}

/** Reads the last words of `text` as a state, as in "springfield oh". */
function findTownsWithStateSuffix(text: string): Town[] {
  const words = splitFoldedWords(text);
  const towns: Town[] = [];
  const firstIndex = Math.max(1, words.length - MAX_STATE_WORD_COUNT);
  for (let index = firstIndex; index < words.length; index += 1) {
    const name = words.slice(0, index).join(' ');
    towns.push(...findTownsInState(name, words.slice(index).join(' ')));
  }
  return towns;
}

/** Returns true if `text` is long enough for `suggestTowns` to complete it. */
export function canSuggestTowns(text: string): boolean {
  return createTownKey(text).length >= TOWN_PREFIX_LENGTH;
}

/** Returns up to `maxCount` towns for partly typed `text`: whole names, then completions, each largest first. */
export function suggestTowns(text: string, maxCount: number): Town[] {
  const matches = [
    ...findTowns(text),
    ...findTownsWithStateSuffix(text),
    ...findTownsByKeyPrefix(createTownKey(text)),
  ].filter(({ kind }) => kind === 'town');
  const townById = new Map(
    matches.map((town) => [`${town.name} ${town.zip}`, town]),
  );
  return [...townById.values()].slice(0, maxCount);
}
