import { readPhoneFields } from './phoneFields';
import { RowReader } from './rowReader';

function readCells(cells) {
  const row = new RowReader({ filePath: 'list.csv', rowNumber: 2 }, cells);
  return { fields: readPhoneFields(row), problems: row.problems };
}

it.each([
  ['1-800-555-HELP', '+18005554357'],
  ['1-800-555-HELP (4357)', '+18005554357'],
  ['(800) 555-HELPER', '+18005554357'],
  ['312-555-0142 (TTY: 711)', '+13125550142'],
  ['312-555-0142, Fax 312-555-0144', '+13125550142'],
  ['312-555-0142X12', '+13125550142 ext. 12'],
])('reads the phone "%s" as %s', (phone, expectedPhone) => {
  expect(readCells({ phone }).fields).toEqual({ phone: expectedPhone });
});

it.each([
  'TTY 312-555-0143',
  '312-555-0143 (TTY)',
  '312-555-0143 TTY 312-555-0142',
  'Fax: 312-555-0144',
  '1-800-555-HELP (1234)',
  '1-900-555-HELP',
])('refuses the phone "%s"', (phone) => {
  expect(readCells({ phone }).problems).toMatchObject([{ column: 'phone' }]);
});

it.each([
  { phone: 'Text HOME to 741741' },
  { phone: 'text “HOME” to 741-741' },
  { text_number: '741741', text_keyword: 'HOME' },
])('reads %j as a text line with no voice number', (cells) => {
  expect(readCells(cells).fields).toEqual({
    textNumber: '741741',
    textKeyword: 'HOME',
  });
});

it('refuses a text keyword with no number', () => {
  expect(readCells({ text_keyword: 'HOME' }).problems).toMatchObject([
    { column: 'text_number' },
  ]);
});
