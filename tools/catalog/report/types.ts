import type { ReactNode } from 'react';

import type { Changes } from '../build/changes';
import type { Release } from '../release/prepareRelease';

export interface ReportData extends Release {
  changes: Changes;
  gzippedByteCount: number;
  now: Date;
}

export type Tone = 'primary' | 'success' | 'warning' | 'danger';

/** One card of the report, and its link in the header. */
export interface ReportSection {
  title: string;
  /** An SVG path from `@mdi/js`. */
  iconPath: string;
  /** How many items ask for the editor's attention. */
  attentionCount?: number;
  content: ReactNode;
}

/** Returns null if the section has nothing to show. */
export type SectionFactory = (data: ReportData) => ReportSection | null;
