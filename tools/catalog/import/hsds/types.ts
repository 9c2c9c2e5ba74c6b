import type { SourcePosition } from '../../problems';

/** A service in the nested form of HSDS 3, not yet validated. */
export interface ServiceRecord {
  position: SourcePosition;
  record: Record<string, unknown>;
}

export interface PackageFile {
  filePath: string;
  readBytes: () => Promise<Buffer>;
}
