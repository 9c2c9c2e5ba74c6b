import type { ReactNode } from 'react';

import { ItemTable } from './ItemTable';
import { Position } from './Position';
import type { Problem } from '../../problems';

export function ProblemTable({ problems }: { problems: Problem[] }): ReactNode {
  return (
    <ItemTable
      items={problems}
      columns={[
        ['Where', (problem) => <Position position={problem} />],
        [
          'What to do',
          ({ message, redactedMessage }) => redactedMessage ?? message,
        ],
      ]}
    />
  );
}
