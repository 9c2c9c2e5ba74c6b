import type { QueryWord } from './queryWords';
import { listCategoryIds } from './selectTopics';
import type { Lexicon } from '../vocabulary/lexicon';
import { TOPICS } from '../vocabulary/topics';
import type { Topic } from '../vocabulary/types';

/** The share of a word's keywords that one category must hold. */
const MIN_CATEGORY_SHARE = 2 / 3;

/**
 * Guesses a topic for `words` that are only parts of keywords, as "fridge" is
 * of "fridge is empty". Returns one topic or none, and never one of danger.
 */
export function inferTopics(
  lexicon: Lexicon,
  words: readonly QueryWord[],
): Topic[] {
  const topics = words
    .flatMap((word) => lexicon.wordsByText.get(word.text)?.topicIds ?? [])
    .map((topicId): Topic => TOPICS[topicId]);
  const categoryIds = topics.map((topic) => listCategoryIds(topic)[0]);

  const topic = topics.find(
    ({ isDanger }, index) =>
      !isDanger &&
      categoryIds.filter((id) => id === categoryIds[index]).length >=
        MIN_CATEGORY_SHARE * topics.length,
  );
  return topic === undefined ? [] : [topic];
}
