import { Workbook } from 'exceljs';
import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from 'fflate';

import { createFileError, InputError } from '../problems';
import { formatSize } from '../text';
import { assertLimit, MAX_WORKBOOK_XML_BYTES } from './limits';

const WORKBOOK_PART_NAME = 'xl/workbook.xml';

/** The parts that hold cells. exceljs throws on the charts and comments that some programs write. */
const CELL_PART_PATTERN =
  /^xl\/(?:_rels\/workbook\.xml\.rels|(?:workbook|sharedStrings|styles|worksheets\/[^/]+)\.xml)$/;

/** exceljs allocates every cell of a named range, and reads any `strike` element as true. */
const MISREAD_MARKUP_BY_PART_NAME = {
  [WORKBOOK_PART_NAME]: /<definedNames>.*<\/definedNames>/s,
  'xl/styles.xml': /<strike val="(?:0|false)" ?\/>/g,
};

const IGNORED_NODES = [
  'conditionalFormatting',
  'dataValidations',
  'drawing',
  'extLst',
  'hyperlinks',
  'picture',
  'tableParts',
];

/** Checks the size of the parts before it inflates them. */
function unzipCellParts(file: string, bytes: Buffer): Unzipped {
  let xmlByteCount = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!CELL_PART_PATTERN.test(name)) {
        return false;
      }
      xmlByteCount += originalSize;
      if (xmlByteCount > MAX_WORKBOOK_XML_BYTES) {
        throw createFileError(
          file,
          `The cells of this workbook are over the limit of ${formatSize(MAX_WORKBOOK_XML_BYTES)} unzipped. If a value was filled down to the last row, delete the rows below your list. Otherwise save it as "CSV UTF-8".`,
        );
      }
      return true;
    },
  });
  if (!parts[WORKBOOK_PART_NAME]) {
    throw createFileError(
      file,
      'This is a zip archive. Unzip it, and use the file inside.',
    );
  }
  return parts;
}

function countElements(parts: Unzipped, tagName: string): number {
  const startTag = Buffer.from(`<${tagName} `);
  let count = 0;
  for (const part of Object.values(parts)) {
    const xml = Buffer.from(part);
    let offset = xml.indexOf(startTag);
    while (offset >= 0) {
      count += 1;
      offset = xml.indexOf(startTag, offset + 1);
    }
  }
  return count;
}

/** Returns a workbook of only the cells of `bytes`, which exceljs can load in bounded memory. */
function extractCellParts(file: string, bytes: Buffer): ArrayBuffer {
  const parts = unzipCellParts(file, bytes);
  assertLimit(file, 'workbook rows', countElements(parts, 'row'));
  assertLimit(file, 'workbook cells', countElements(parts, 'c'));
  for (const [name, pattern] of Object.entries(MISREAD_MARKUP_BY_PART_NAME)) {
    if (parts[name]) {
      parts[name] = strToU8(strFromU8(parts[name]).replace(pattern, ''));
    }
  }
  return zipSync(parts, { level: 0 }).buffer;
}

/** Loads the cells of an .xlsx file. Throws an InputError if it is oversized or damaged. */
export async function loadWorkbook(
  file: string,
  bytes: Buffer,
): Promise<Workbook> {
  try {
    return await new Workbook().xlsx.load(extractCellParts(file, bytes), {
      ignoreNodes: IGNORED_NODES,
    });
  } catch (error) {
    throw error instanceof InputError
      ? error
      : createFileError(
          file,
          'This is not a readable .xlsx workbook. Download it again, or open it in Excel and save it as "Excel Workbook", with no password.',
        );
  }
}
