import path from 'node:path';
import type { ReactNode } from 'react';

import { formatPosition, type SourcePosition } from '../../problems';

export function Position({
  position,
}: {
  position: SourcePosition;
}): ReactNode {
  return (
    <>
      {path.basename(position.file)}
      <small>{formatPosition({ ...position, file: '' })}</small>
    </>
  );
}
