import { mdiAlertOutline } from '@mdi/js';

import { ProblemTable } from '../components/ProblemTable';
import type { ReportData, ReportSection } from '../types';

export function createWarningsSection({
  warnings,
}: ReportData): ReportSection | null {
  if (warnings.length === 0) {
    return null;
  }
  return {
    title: 'Problems',
    iconPath: mdiAlertOutline,
    attentionCount: warnings.length,
    content: (
      <>
        <p>
          These did not stop the release, but read them before you upload it.
        </p>
        <ProblemTable problems={warnings} />
      </>
    ),
  };
}
