import { writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  NATIONAL_BORDER_PATH,
  TOWN_TABLE_DIRECTORY,
  ZIP_TABLE_PATH,
} from './assetPaths';
import { generateNationalBorder } from './generateNationalBorder';
import { generateTownTable } from './generateTownTable';
import { generateZipTable } from './generateZipTable';
import { loadPopulatedPlaces } from './populatedPlaces';
import { listTowns } from './towns';
import { loadZipRecords } from './zipRecords';

function writeAsset(filePath: string, text: string): void {
  writeFileSync(filePath, text);
  console.log(`Wrote ${path.relative('.', filePath)}`);
}

const places = loadPopulatedPlaces();
const zipRecords = loadZipRecords(places);
writeAsset(ZIP_TABLE_PATH, generateZipTable(zipRecords));
for (const [fileName, text] of generateTownTable(
  listTowns(places, zipRecords),
)) {
  writeAsset(path.join(TOWN_TABLE_DIRECTORY, fileName), text);
}
writeAsset(NATIONAL_BORDER_PATH, generateNationalBorder());
