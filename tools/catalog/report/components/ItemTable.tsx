import type { ReactNode } from 'react';

import { formatNumber } from '../../text';

/** Keeps the page small, whatever the size of the feed. */
const DEFAULT_MAX_ROW_COUNT = 200;

interface ItemTableProps<Item> {
  items: Item[];
  columns: [heading: string, renderCell: (item: Item) => ReactNode][];
  maxRowCount?: number;
}

/** Lists the first `maxRowCount` of `items`, and counts the rest. */
export function ItemTable<Item>({
  items,
  columns,
  maxRowCount = DEFAULT_MAX_ROW_COUNT,
}: ItemTableProps<Item>): ReactNode {
  return (
    <table>
      {items.length > maxRowCount && (
        <caption>
          {`The first ${maxRowCount} of ${formatNumber(items.length)} are shown.`}
        </caption>
      )}
      <thead>
        <tr>
          {columns.map(([heading]) => (
            <th key={heading}>{heading}</th>
          ))}
        </tr>
      </thead>
      <tbody>
        {items.slice(0, maxRowCount).map((item, index) => (
          <tr key={index}>
            {columns.map(([heading, renderCell]) => (
              <td key={heading}>{renderCell(item)}</td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
