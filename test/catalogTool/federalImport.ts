import { formatRows, setUpWorkspace } from './spreadsheets';
import { runFederalImport } from '../../tools/catalog/import/federal/federalCommands';

/** Returns a function that imports files of `source` and builds the result, as the editor does. */
export function setUpFederalImport(source) {
  const { buildFiles, getPath, writeFile } = setUpWorkspace();

  /** Each of `contents` becomes one file: a list of CSV rows, or the file's text or bytes. */
  return async function importFiles(...contents) {
    const filePaths = contents.map((content, index) =>
      writeFile(
        `download${index + 1}`,
        Array.isArray(content) ? formatRows(content) : content,
      ),
    );
    const outputPath = getPath('imported.csv');
    const reportLines = await runFederalImport(source, filePaths, outputPath);
    const { feed } = await buildFiles(outputPath);
    return { resources: feed.resources, report: reportLines.join('\n') };
  };
}
