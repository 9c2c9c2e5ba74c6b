import type { NameMatches } from './findNames';
import type { SearchPlan } from '../searchPlan';
import { getTopic } from '../vocabulary/topics';

/** A phrase in this many names is an organization with several offices. */
const MIN_OFFICE_COUNT = 3;

function isName(plan: SearchPlan, { kind, items }: NameMatches): boolean {
  const { allWords, nameWords, isKeyword } = plan.text;
  const isWholeName = kind === 'whole' && allWords.length > 1 && !isKeyword;

  if (plan.isDanger) {
    return (
      isWholeName &&
      !items.some(({ resource }) => resource.categoryIds.includes('emergency'))
    );
  }
  if (plan.locations.length > 0) {
    const isInTown = items.some(
      ({ resource }) => resource.city === plan.locations[0]?.city,
    );
    return isWholeName || !(plan.isLocationCertain || isInTown);
  }
  if (plan.isNeedCertain) {
    return (
      nameWords.length > 0 && (isWholeName || items.length >= MIN_OFFICE_COUNT)
    );
  }
  // "Somali" also asks for the community centers whose names do not say so.
  const isContext =
    plan.correctedQuery === null &&
    plan.topicIds.some((id) => getTopic(id).isContext);
  return !isContext || nameWords.length > 0 || kind !== 'phrase';
}

/** Returns `plan` without its other meanings if `names` show the query to be a name. */
export function applyNames(plan: SearchPlan, names: NameMatches): SearchPlan {
  if (names.items.length === 0 || !isName(plan, names)) {
    return plan;
  }
  return {
    ...plan,
    isDanger: false,
    topicIds: [],
    guideId: null,
    locations: [],
    correctedQuery: null,
    text: { ...plan.text, contentWords: plan.text.allWords },
  };
}
