import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { generateZipTable, ZIP_TABLE_PATH } from './generateZipTable';

writeFileSync(ZIP_TABLE_PATH, generateZipTable());
console.log(`Wrote ${path.relative('.', ZIP_TABLE_PATH)}`);
