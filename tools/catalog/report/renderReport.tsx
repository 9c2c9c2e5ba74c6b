import { mdiAlertOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import { formatDateTime } from '@/lib/format/date';

import { formatProblemCount, type Problem } from '../problems';
import { Page } from './components/Page';
import { ProblemTable } from './components/ProblemTable';
import { ReleaseSummary } from './components/ReleaseSummary';
import { SECTION_FACTORIES } from './sections';
import type { ReportData, ReportSection } from './types';

/** React escapes all text, so nothing that an editor wrote becomes markup. */
function renderDocument(page: ReactNode): string {
  return `<!doctype html>\n${renderToStaticMarkup(page)}\n`;
}

function formatSubtitle(now: Date): string {
  return `Candil resource list · ${formatDateTime(now.toISOString(), 'en')}`;
}

/** Returns the self-contained HTML page of a release. */
export function renderReport(data: ReportData): string {
  return renderDocument(
    <Page
      title={`Version ${data.feed.version} is ready to upload`}
      subtitle={formatSubtitle(data.now)}
      sections={SECTION_FACTORIES.flatMap((create) => create(data) ?? [])}
    >
      <ReleaseSummary data={data} />
    </Page>,
  );
}

/** Returns the self-contained HTML page of a release that `problems` stopped. */
export function renderProblemReport(problems: Problem[], now: Date): string {
  const section: ReportSection = {
    title: `Found ${formatProblemCount(problems)}`,
    iconPath: mdiAlertOutline,
    attentionCount: problems.length,
    content: (
      <>
        <p>
          A cell that could hold a confidential address is not quoted here. The
          terminal shows it.
        </p>
        <ProblemTable problems={problems} />
      </>
    ),
  };
  return renderDocument(
    <Page
      title="The release was stopped"
      subtitle={formatSubtitle(now)}
      sections={[section]}
    >
      <div className="card danger">
        <b>No new feed was written, and the last one is unchanged.</b> Correct
        the problems below, save, and run{' '}
        <code>npm run catalog -- release</code> again.
      </div>
    </Page>,
  );
}
