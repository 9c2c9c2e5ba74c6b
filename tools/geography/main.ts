import { writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  NATIONAL_BORDER_PATH,
  TOWN_TABLE_PATH,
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
writeAsset(TOWN_TABLE_PATH, generateTownTable(listTowns(places, zipRecords)));
writeAsset(NATIONAL_BORDER_PATH, generateNationalBorder());
