import { readFileSync } from 'node:fs';

import { formatRows, setUpWorkspace } from './spreadsheets';
import { runHsdsImport } from '../../tools/catalog/import/hsds/hsdsCommand';
import { runListImport } from '../../tools/catalog/import/list/listCommand';

export const PANTRY = {
  'Site Name': 'Eastside Pantry',
  Address: '100 N Sample St',
  City: 'Chicago',
  State: 'IL',
  'Zip Code': '60601',
  Telephone: '312-555-0199',
};

export const OTHER_PANTRY = {
  ...PANTRY,
  'Site Name': 'Westgate Cupboard',
  Address: '7 W Example Ave',
  Telephone: '312-555-0177',
};

export const HSDS_LOCATION = {
  id: 'location-1',
  addresses: [
    {
      address_1: '100 N Sample St',
      city: 'Chicago',
      state_province: 'IL',
      postal_code: '60601',
    },
  ],
};

export function createService(overrides = {}) {
  return {
    id: 'service-1',
    name: 'Food pantry',
    status: 'active',
    organization: { name: 'Eastside Neighbors' },
    phones: [{ number: '312-555-0199' }],
    attributes: [{ taxonomy_term: { name: 'Food' } }],
    service_at_locations: [{ location: HSDS_LOCATION }],
    ...overrides,
  };
}

/** Like `setUpWorkspace`, with imports that return their report, their output and the resources built from it. */
export function setUpPartnerImports() {
  const workspace = setUpWorkspace();
  const { getPath, writeFile, buildFiles } = workspace;

  async function readResult(reportLines) {
    const { feed } = await buildFiles(getPath('output.csv'));
    return {
      report: reportLines.join('\n'),
      outputText: readFileSync(getPath('output.csv'), 'utf8'),
      resources: feed.resources,
      resource: feed.resources[0],
    };
  }

  async function importListFile(filePath, options = {}) {
    return readResult(
      await runListImport(filePath, {
        serviceTypes: ['food_pantry'],
        source: 'Lakeside Food Bank',
        output: getPath('output.csv'),
        ...options,
      }),
    );
  }

  /** `content` is a list of rows, or the file's text. */
  function importList(content, options = {}) {
    const text = Array.isArray(content) ? formatRows(content) : content;
    return importListFile(writeFile('list.csv', text), options);
  }

  function runHsds(inputPath, options = {}) {
    return runHsdsImport(
      inputPath,
      {
        source: '211 Lakeside',
        mapping: getPath('mapping.csv'),
        output: getPath('output.csv'),
        ...options,
      },
      new Date(2026, 11, 1),
    );
  }

  function writeServices(services) {
    return writeFile('services.json', JSON.stringify(services));
  }

  async function importHsdsPath(inputPath) {
    writeFile(
      'mapping.csv',
      'term,service_types\nFood,food_pantry\nBeds,emergency_shelter',
    );
    return readResult(await runHsds(inputPath));
  }

  function importServices(services) {
    return importHsdsPath(writeServices(services));
  }

  return {
    ...workspace,
    importList,
    importListFile,
    runHsds,
    writeServices,
    importHsdsPath,
    importServices,
  };
}
