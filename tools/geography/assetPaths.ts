import path from 'node:path';

const DATA_DIRECTORY = path.join(__dirname, '../../assets/data');

export const ZIP_TABLE_PATH = path.join(DATA_DIRECTORY, 'zipTable.json');
export const TOWN_TABLE_DIRECTORY = path.join(DATA_DIRECTORY, 'towns');
export const NATIONAL_BORDER_PATH = path.join(
  DATA_DIRECTORY,
  'nationalBorder.json',
);
