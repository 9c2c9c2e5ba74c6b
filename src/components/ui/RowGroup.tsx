import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { SectionTitle } from './SectionTitle';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. Renders nothing if it has no row. */
export function RowGroup({
  title,
  children,
}: RowGroupProps): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) {
    return null;
  }

  return (
    <View>
      {title !== undefined && <SectionTitle title={title} />}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
