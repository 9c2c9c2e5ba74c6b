import { TOPIC_IDS, type TopicId } from '@/lib/search/vocabulary/topics';

import { createVocabulary } from '../text';
import { parseList } from './list';

const TOPICS = createVocabulary(TOPIC_IDS.map((id) => [id, [id]]));

export function parseTopics(text: string): TopicId[] {
  return parseList(
    text,
    TOPICS.findValue,
    (itemText) =>
      `"${itemText}" is not a topic. Did you mean "${TOPICS.findClosestValue(itemText)}"?`,
  );
}
