import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { setUpWorkspace } from '@test/catalogTool/spreadsheets';

const { getPath, writeFile } = setUpWorkspace();

const ROSTER_TEXT = `BT /F1 7 Tf 9 TL 120 743 Td
(Recognized Organizations and Accredited Representatives Roster) Tj -82 -100 Td
(Sample Legal Center) Tj T*
(Principal Office) ' (100 N Sample St) ' (Chicago, IL 60601) ' ET`;

const ROSTER_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R
/Resources <</Font <</F1 <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>>>>>>>> endobj
4 0 obj <</Length ${ROSTER_TEXT.length}>> stream
${ROSTER_TEXT}
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`;

function importRoster(content) {
  return spawnSync(
    process.execPath,
    [
      '--import',
      'tsx',
      path.join(__dirname, '../../main.ts'),
      'import',
      'doj',
      writeFile('dl', content),
      `--output=${getPath('roster.csv')}`,
    ],
    { encoding: 'utf8' },
  );
}

describe('the command "import doj"', () => {
  it('reads the offices of a PDF', () => {
    importRoster(ROSTER_PDF);

    expect(readFileSync(getPath('roster.csv'), 'utf8')).toMatch(
      /Sample Legal Center.*100 N Sample St,Chicago,IL,60601/,
    );
  });
});
