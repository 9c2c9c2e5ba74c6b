import { extractTextItems, getDocumentProxy } from 'unpdf';

import { parseRosterPages, type TextItem } from './rosterTable';
import { createFileError } from '../../problems';
import type { Table } from '../../spreadsheet/types';

async function extractPages(bytes: Buffer): Promise<TextItem[][]> {
  const document = await getDocumentProxy(new Uint8Array(bytes), {
    // By default PDF.js logs a damaged page and returns it without its text.
    stopAtErrors: true,
    verbosity: 0,
  });
  const { items } = await extractTextItems(document);
  return items;
}

/** Returns the offices of the Department of Justice's roster, or undefined for any other PDF. */
export async function parseRosterPdf(
  file: string,
  bytes: Buffer,
): Promise<Table | undefined> {
  const pages = await extractPages(bytes).catch(() => {
    throw createFileError(
      file,
      'This PDF is damaged, or its download was cut short. Download it again.',
    );
  });
  return parseRosterPages(file, pages);
}
