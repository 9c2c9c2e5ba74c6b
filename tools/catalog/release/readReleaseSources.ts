import { partition } from 'es-toolkit';
import { existsSync } from 'node:fs';

import { createDateParser } from '../cells/date';
import { listDirectory } from '../files';
import {
  type FederalList,
  type FederalListStatus,
  readFederalFiles,
} from '../import/federalFiles';
import { createFileError, type Problem } from '../problems';
import { getProjectPath } from '../projectPaths';
import type { ReleaseContext, ReleaseOptions } from './types';
import {
  assertRowCount,
  readSourceFiles,
  type SourceFiles,
} from '../rows/readSourceFiles';
import type { SourceFile } from '../rows/types';
import { hasSpreadsheetExtension } from '../spreadsheet/readTables';

interface ReleaseSources extends SourceFiles {
  federalStatuses: FederalListStatus[];
  warnings: Problem[];
}

async function listImports(importsDirectory?: string): Promise<string[]> {
  const directory = importsDirectory ?? getProjectPath('imports');
  const isOptional = importsDirectory === undefined;
  return isOptional && !existsSync(directory) ? [] : listDirectory(directory);
}

function convertFederalList({ title, rows, notices }: FederalList): SourceFile {
  const parseSourceDate = createDateParser('monthFirst');
  return {
    title,
    isImported: true,
    rows: rows.map((row) => ({ ...row, parseSourceDate })),
    notices,
  };
}

/** Reads the editor's spreadsheets, then the imported ones, then the federal lists: the order in which facts win. */
export async function readReleaseSources(
  options: ReleaseOptions,
  context: ReleaseContext,
): Promise<ReleaseSources> {
  const catalogPaths = (await listDirectory(options.catalog)).filter(
    hasSpreadsheetExtension,
  );
  if (catalogPaths.length === 0) {
    throw createFileError(options.catalog, 'This folder has no spreadsheet.');
  }
  const importPaths = await listImports(options.imports);

  const catalog = await readSourceFiles(catalogPaths, context.reportProgress);
  const federal = await readFederalFiles(importPaths, context);
  const [spreadsheetPaths, unknownPaths] = partition(
    federal.otherFilePaths,
    hasSpreadsheetExtension,
  );
  const imported = await readSourceFiles(spreadsheetPaths);

  const files = [
    ...catalog.files,
    ...imported.files.map((file) => ({ ...file, isImported: true })),
    ...federal.lists.map(convertFederalList),
  ];
  assertRowCount(files);
  return {
    files,
    problems: [...catalog.problems, ...imported.problems, ...federal.problems],
    federalStatuses: federal.statuses,
    warnings: [
      ...federal.warnings,
      ...unknownPaths.map((file) => ({
        file,
        message:
          'This is neither a spreadsheet nor a federal list, so it was not read. If it is a folder, move the files that you want to publish out of it.',
      })),
    ],
  };
}
