import { addDays, isValid, lightFormat, parse } from 'date-fns';

import { CellError } from './cellError';

/** Whether 3/4/2026 means March 4 or April 3. */
type DateOrder = 'monthFirst' | 'dayFirst' | 'unknown';

const MIN_YEAR = 2000;
const MAX_YEAR = 2099;
const MONTH_COUNT = 12;

/** Makes date-fns read a two-digit year as MIN_YEAR to MAX_YEAR. */
const REFERENCE_DATE = new Date(2050, 0, 1);

/** A date cell that lost its format shows the number of days since this one. */
const EXCEL_EPOCH = new Date(1899, 11, 30);

const NUMERIC_DATE_PATTERN = /^(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+\d{2,4}(?!\d)/;

const UNAMBIGUOUS_FORMATS = [
  'MMMM d yy',
  'MMMM d y',
  'd MMMM yy',
  'd MMMM y',
  'MMMM y',
  'y M d',
  'yyyyMMdd',
  'y M',
  'M y',
];
const MONTH_FIRST_FORMATS = ['M d yy', 'M d y'];
const DAY_FIRST_FORMATS = ['d M yy', 'd M y'];

/** Returns the order that `text` proves by a number over 12, if any. */
function getProvenOrder(text: string): DateOrder {
  const [, first, second] = NUMERIC_DATE_PATTERN.exec(text) ?? [];
  if (Number(first) > MONTH_COUNT) {
    return 'dayFirst';
  }
  return Number(second) > MONTH_COUNT ? 'monthFirst' : 'unknown';
}

/**
 * Returns the order of the dates in one column. Excel saves a whole column in
 * one order, so one date that proves it settles the rest. With no proof, US
 * order applies unless the dates have dots, which US settings never write.
 */
export function inferDateOrder(texts: string[]): DateOrder {
  const [order, conflictingOrder] = new Set(
    texts
      .map(getProvenOrder)
      .filter((provenOrder) => provenOrder !== 'unknown'),
  );
  if (order) {
    return conflictingOrder ? 'unknown' : order;
  }
  const hasDottedDate = texts.some((text) => /^\d{1,2}\.\d{1,2}\./.test(text));
  return hasDottedDate ? 'unknown' : 'monthFirst';
}

/** Returns true if `text` is a different date in each order. */
export function isAmbiguousDate(text: string): boolean {
  const [, first, second] = NUMERIC_DATE_PATTERN.exec(text) ?? [];
  return (
    first !== undefined &&
    Number(first) !== Number(second) &&
    getProvenOrder(text) === 'unknown'
  );
}

function selectFormats(text: string, columnOrder: DateOrder): string[] {
  if (!NUMERIC_DATE_PATTERN.test(text)) {
    return UNAMBIGUOUS_FORMATS;
  }
  const order = columnOrder === 'unknown' ? getProvenOrder(text) : columnOrder;
  if (order === 'unknown' && isAmbiguousDate(text)) {
    throw new CellError(
      `In "${text}" either number could be the month. Write year-month-day, such as 2026-10-18.`,
    );
  }
  return order === 'dayFirst' ? DAY_FIRST_FORMATS : MONTH_FIRST_FORMATS;
}

function listCandidateDates(text: string, order: DateOrder): Date[] {
  if (/^\d{5}$/.test(text)) {
    return [addDays(EXCEL_EPOCH, Number(text))];
  }
  const dateParts = text
    .replace(/[T ]\d{1,2}:\d{2}.*$/, '')
    .replace(/^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/i, '')
    .replace(/(?<=\d)(?:st|nd|rd|th)\b|(?<=\bsep)t\b/gi, '')
    .replace(/[-/., ]+/g, ' ')
    .trim();
  return selectFormats(text, order).map((format) =>
    parse(dateParts, format, REFERENCE_DATE),
  );
}

/** Parses a calendar date in any usual spelling into an ISO 8601 timestamp at midnight UTC. */
export function parseDate(text: string, order: DateOrder): string {
  const date = listCandidateDates(text, order).find(
    (candidate) =>
      isValid(candidate) &&
      candidate.getFullYear() >= MIN_YEAR &&
      candidate.getFullYear() <= MAX_YEAR,
  );
  if (!date) {
    throw new CellError(
      `"${text}" is not a date. Write year-month-day, such as 2026-10-18.`,
    );
  }
  return formatTimestamp(date);
}

/** Returns the local calendar day of `date` as an ISO 8601 timestamp at midnight UTC. */
export function formatTimestamp(date: Date): string {
  return `${lightFormat(date, 'yyyy-MM-dd')}T00:00:00Z`;
}

/** Returns a `parseDate` that caches its results, because a column repeats few dates. */
export function createDateParser(order: DateOrder): (text: string) => string {
  const timestampsByText = new Map<string, string>();
  return (text) => {
    const timestamp = timestampsByText.get(text) ?? parseDate(text, order);
    timestampsByText.set(text, timestamp);
    return timestamp;
  };
}
