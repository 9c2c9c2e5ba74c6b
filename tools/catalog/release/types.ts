export interface ReleaseOptions {
  /** The directory of the editor's spreadsheets. */
  catalog: string;
  /** The directory of imported files. Only the default one may be absent. */
  imports?: string;
  /** The output directory. */
  feeds: string;
  allowRemovals?: boolean;
  /** The version of the release to publish again. */
  republish?: number;
}

export interface ReleaseContext {
  now: Date;
  reportProgress: (text: string) => void;
}
