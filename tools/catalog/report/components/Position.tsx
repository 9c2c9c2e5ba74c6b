import path from 'node:path';
import type { ReactNode } from 'react';

import { getExtension } from '../../files';
import { formatPosition, type SourcePosition } from '../../problems';

/** A guide's file has one name in every language, so its directory is shown too. */
function formatFileName(file: string): string {
  const segmentCount = getExtension(file) === '.txt' ? 2 : 1;
  return file.split(path.sep).slice(-segmentCount).join(path.sep);
}

export function Position({
  position,
}: {
  position: SourcePosition;
}): ReactNode {
  return (
    <>
      {formatFileName(position.file)}
      <small>{formatPosition({ ...position, file: '' })}</small>
    </>
  );
}
