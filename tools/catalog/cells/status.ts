import { createVocabulary } from '../text';
import { CellError } from './cellError';

type Status = 'open' | 'closed';

const STATUSES = createVocabulary<Status>([
  ['open', ['open', 'active']],
  [
    'closed',
    [
      'closed',
      'permanently closed',
      'temporarily closed',
      'inactive',
      'remove',
      'removed',
    ],
  ],
]);

export function parseStatus(text: string): Status {
  const status = STATUSES.findValue(text);
  if (status === undefined || text.includes('?')) {
    throw new CellError(
      `"${text}" is not a status. Write open or closed, or leave the cell empty. If the column is for your own use, head it "Notes".`,
    );
  }
  return status;
}
