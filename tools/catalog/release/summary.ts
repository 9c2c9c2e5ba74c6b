import { formatCalendarDate } from '@/lib/format/date';

import { FIRST_PUBLISHED_VERSION } from '../build/versions';
import { formatTable } from '../formatTable';
import type { FederalListStatus } from '../import/federalFiles';
import { formatProblem } from '../problems';
import type { ReportData } from '../report/types';
import { formatCount, formatNumber, formatSize } from '../text';
import type { FeedsDirectory } from './feedsDirectory';

function describeFederalLists(statuses: FederalListStatus[]): string[] {
  const lines = statuses
    .filter(({ state }) => state !== 'current')
    .flatMap(({ title, editionDate, downloadUrls }) => [
      `  ${title}: ${editionDate ? `old, from ${formatCalendarDate(editionDate, 'en')}` : 'missing'}`,
      ...downloadUrls.map((url) => `    ${url}`),
    ]);
  return lines.length > 0
    ? ['Download these federal lists into the imports folder:', ...lines]
    : [];
}

function describeWarnings({ build, warnings }: ReportData): string[] {
  const withheldCount = build?.withheldRows.length ?? 0;
  const notices = (build?.files ?? [])
    .filter(({ isImported }) => !isImported)
    .flatMap((file) => file.notices.map((text) => `${file.title}: ${text}`));
  return [
    ...notices,
    ...warnings.map(formatProblem),
    ...(withheldCount > 0
      ? [
          `Left out ${formatCount(withheldCount, 'imported row')} that may give a confidential address. The report says how to decide.`,
        ]
      : []),
  ];
}

function describeFirstRelease(
  { feed }: ReportData,
  feedPath: string,
): string[] {
  return feed.version === FIRST_PUBLISHED_VERSION
    ? [
        `This is the first release in this folder. If you have published a feed before, save that one as ${feedPath} and run this again, or phones will ignore the new one.`,
      ]
    : [];
}

function describeComparison({ previousFeed, changes }: ReportData): string[] {
  if (!previousFeed) {
    return [];
  }
  const { added, changed, merged, removed } = changes;
  return formatTable([
    ['Compared with', 'Added', 'Changed', 'Merged', 'Removed'],
    [
      `Version ${previousFeed.version}`,
      ...[added, changed, merged, removed].map(({ length }) =>
        formatNumber(length),
      ),
    ],
  ]);
}

/** Returns the lines that `release` prints when it succeeds. */
export function describeRelease(
  data: ReportData,
  { feedPath, reportPath }: FeedsDirectory,
): string[] {
  const { feed, gzippedByteCount } = data;
  return [
    describeFederalLists(data.federalStatuses),
    describeWarnings(data),
    describeComparison(data),
    describeFirstRelease(data, feedPath),
    [
      `Wrote version ${feed.version}: ${formatCount(feed.resources.length, 'resource')}, ${formatSize(gzippedByteCount)} gzipped.`,
      `Read ${reportPath}, then upload ${feedPath}.`,
    ],
  ].flatMap((lines) => (lines.length > 0 ? ['', ...lines] : []));
}
