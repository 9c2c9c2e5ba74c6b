import type { ReactNode } from 'react';

import { formatNumber } from '../../text';
import type { Tone } from '../types';

const MAX_OPEN_ITEM_COUNT = 10;

interface DisclosureProps {
  title: string;
  itemCount: number;
  tone: Tone;
  children: ReactNode;
}

/** A list that starts closed if it is long, and is absent if it is empty. */
export function Disclosure({
  title,
  itemCount,
  tone,
  children,
}: DisclosureProps): ReactNode {
  return (
    itemCount > 0 && (
      <details open={itemCount <= MAX_OPEN_ITEM_COUNT}>
        <summary>
          {title}{' '}
          <span className={`pill ${tone}`}>{formatNumber(itemCount)}</span>
        </summary>
        {children}
      </details>
    )
  );
}
