import { collegeSource } from './sources/colleges';
import { dojSource } from './sources/doj';
import { headStartSource } from './sources/headStart';
import { hrsaSource } from './sources/hrsa';
import { hudSource } from './sources/hud';
import { imlsSource } from './sources/imls';
import { samhsaSource } from './sources/samhsa';
import { schoolDistrictSource } from './sources/schoolDistricts';
import type { FederalSource, FileLayout } from './types';

/** If two sources list the same office, the facts of the earlier one are published. */
export const FEDERAL_SOURCES: FederalSource[] = [
  hrsaSource,
  imlsSource,
  dojSource,
  hudSource,
  samhsaSource,
  collegeSource,
  schoolDistrictSource,
  headStartSource,
];

export function getLayouts({
  mainFile,
  joinedFile,
}: FederalSource): FileLayout[] {
  return joinedFile ? [mainFile, joinedFile] : [mainFile];
}
