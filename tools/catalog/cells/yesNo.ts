import { createVocabulary } from '../text';
import { CellError } from './cellError';

const ANSWERS = createVocabulary([
  [true, ['yes', 'y', 'true', '1', 'x', 'sí', 'verdadero']],
  [false, ['no', 'n', 'false', '0', 'falso']],
]);

export function parseYesNo(text: string): boolean {
  const answer = ANSWERS.findValue(text);
  if (answer === undefined || text.includes('?')) {
    throw new CellError(`"${text}" is not a clear answer. Write yes or no.`);
  }
  return answer;
}
