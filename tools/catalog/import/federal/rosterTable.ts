import type { StructuredTextItem } from 'unpdf';

import { cleanCell } from '../../spreadsheet/cleanCell';
import type { Table } from '../../spreadsheet/types';

export type TextItem = Pick<StructuredTextItem, 'str' | 'x' | 'y' | 'fontSize'>;

const ROSTER_HEADINGS = [
  'recognizedOrganization',
  'street',
  'city',
  'state',
  'zip',
  'phone',
  'status',
  'reportDate',
] as const;

type Office = Record<(typeof ROSTER_HEADINGS)[number], string>;

/** In points from the left edge of the page. */
const MAX_FIRST_COLUMN_X = 50;
const MIN_STATUS_COLUMN_X = 500;

/** The lines of a paragraph are at most this many font sizes apart. */
const MAX_LINE_SPACING = 1.5;

const TITLE_PATTERN = /^Recognized Organizations and Accredited Rep/;
const REPORT_DATE_PATTERN = /(?<=^Report Last Updated on: )[\d/]+/;

/** Heads the list of people that follows the organizations. It may wrap after its first word. */
const REPRESENTATIVE_HEADING_PATTERN = /^Accredited(?: Representatives?)?$/i;

const CITY_LINE_PATTERN = /^(.+), ([A-Z]{2}) ?(\d{4,5})?[\d -]*$/;

/** The end of "Principal Office" or "Dothan Extension Office", with typing errors. */
const LABEL_END_PATTERN = /\b(?:off\w{1,4}|exten\w+)\W*$/i;

interface Paragraph {
  lines: string[];
  /** The text of the status column beside the first line. */
  status: string;
}

function splitParagraphs(page: TextItem[]): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  let previousY = Infinity;
  for (const { str, x, y, fontSize } of page) {
    if (x > MAX_FIRST_COLUMN_X) {
      continue;
    }
    if (previousY - y > MAX_LINE_SPACING * fontSize) {
      const statusItem = page.find(
        (item) => item.x > MIN_STATUS_COLUMN_X && Math.abs(item.y - y) < 1,
      );
      paragraphs.push({ lines: [], status: statusItem?.str ?? '' });
    }
    paragraphs.at(-1)?.lines.push(str);
    previousY = y;
  }
  return paragraphs;
}

/** An office is a paragraph with its name, then one with its label, street, city and phone. */
function parseOffice(
  name: Paragraph,
  { lines }: Paragraph,
  reportDate: string,
): Office | null {
  const cityIndex = lines.findLastIndex((line) => CITY_LINE_PATTERN.test(line));
  if (cityIndex < 1) {
    return null;
  }
  const [, city = '', state = '', zip = ''] =
    CITY_LINE_PATTERN.exec(lines[cityIndex] ?? '') ?? [];
  const [firstLine = '', secondLine = ''] = lines;
  const isLabelWrapped =
    !/office$/i.test(firstLine) && LABEL_END_PATTERN.test(secondLine);
  return {
    recognizedOrganization: name.lines.join(' '),
    street: lines.slice(isLabelWrapped ? 2 : 1, cityIndex).join(', '),
    city,
    state,
    zip,
    phone: lines[cityIndex + 1] ?? '',
    status: name.status,
    reportDate,
  };
}

/** Returns a row for each office in the roster's text, or undefined if `pages` are not the roster. */
export function parseRosterPages(
  file: string,
  pages: TextItem[][],
): Table | undefined {
  const cleanPages = pages.map((page) =>
    page
      .map((item) => ({ ...item, str: cleanCell(item.str) }))
      .filter(({ str }) => str !== ''),
  );
  const firstPageLines = cleanPages[0]?.map(({ str }) => str) ?? [];
  if (!firstPageLines.some((line) => TITLE_PATTERN.test(line))) {
    return undefined;
  }
  const [reportDate = ''] = firstPageLines.flatMap(
    (line) => REPORT_DATE_PATTERN.exec(line) ?? [],
  );

  const offices: Office[] = [];
  let previousParagraph: Paragraph = { lines: [], status: '' };
  for (const paragraph of cleanPages.flatMap(splitParagraphs)) {
    if (REPRESENTATIVE_HEADING_PATTERN.test(paragraph.lines[0] ?? '')) {
      break;
    }
    const office = parseOffice(previousParagraph, paragraph, reportDate);
    if (office) {
      offices.push(office);
    }
    previousParagraph = paragraph;
  }
  return {
    file,
    header: { rowNumber: 0, cells: [...ROSTER_HEADINGS] },
    rows: offices.map((office, index) => ({
      rowNumber: index + 1,
      cells: ROSTER_HEADINGS.map((heading) => office[heading]),
    })),
    problems: [],
  };
}
