import { Command } from 'commander';

import { createFileError } from '../../problems';
import { runCommand } from '../../runCommand';
import { writeImport } from '../writeImport';
import { convertSource } from './convertSource';
import { FEDERAL_SOURCES, getLayouts } from './federalSources';
import { readFederalFile } from './readFederalFile';
import type { FederalFile, FederalSource } from './types';

function describeFiles(source: FederalSource): string {
  return getLayouts(source)
    .map(({ description }) => description)
    .join(' and ');
}

async function readSourceFile(
  source: FederalSource,
  filePath: string,
): Promise<FederalFile> {
  const file = await readFederalFile(filePath);
  if (!file || !getLayouts(source).includes(file.layout)) {
    throw createFileError(
      filePath,
      `This is ${file?.layout.description ?? 'not a federal list'}. Use ${describeFiles(source)}, as downloaded.`,
    );
  }
  return file;
}

/** Writes a federal list as an editor's spreadsheet, and returns the lines of its report. */
export async function runFederalImport(
  source: FederalSource,
  filePaths: string[],
  outputPath: string,
): Promise<string[]> {
  const files = await Promise.all(
    filePaths.map((filePath) => readSourceFile(source, filePath)),
  );
  return writeImport(outputPath, source, convertSource(source, files));
}

export function createFederalCommands(): Command[] {
  return FEDERAL_SOURCES.map((source) =>
    new Command(source.idPrefix)
      .description(source.title)
      .argument('<files...>', `${describeFiles(source)}, as downloaded`)
      .requiredOption('--output <file>', 'the .csv file to write')
      .action((filePaths: string[], { output }: { output: string }) =>
        runCommand(() => runFederalImport(source, filePaths, output)),
      ),
  );
}
