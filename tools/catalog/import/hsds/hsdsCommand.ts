import { Command } from 'commander';
import { startOfDay } from 'date-fns';
import { uniq } from 'es-toolkit';

import { type ClassifiedService, convertService } from './convertService';
import {
  appendTerms,
  listNewTerms,
  type Mapping,
  readMapping,
} from './mappingFile';
import { readServices } from './readServices';
import { serviceSchema } from './schema';
import { listTerms } from './terms';
import type { ServiceRecord } from './types';
import { runCommand } from '../../runCommand';
import { formatCount } from '../../text';
import { importPartnerRows } from '../partner/importPartnerRows';
import { addPartnerOptions } from '../partner/partnerOptions';
import type { PartnerOptions } from '../partner/types';

interface HsdsOptions extends PartnerOptions {
  mapping: string;
}

function classifyService(
  { position, record }: ServiceRecord,
  { serviceTypeIdsByTerm }: Mapping,
): ClassifiedService {
  const service = serviceSchema.parse(record);
  const terms = listTerms(service, record);
  const serviceTypeIds = uniq(
    terms.flatMap((term) => serviceTypeIdsByTerm.get(term.toLowerCase()) ?? []),
  );
  return { position, service, terms, serviceTypeIds };
}

/** Adds a directory's new terms to the mapping, writes its mapped services, and returns the lines of its report. */
export async function runHsdsImport(
  inputPath: string,
  options: HsdsOptions,
  now: Date,
): Promise<string[]> {
  const mapping = await readMapping(options.mapping);
  const services = (await readServices(inputPath)).map((record) =>
    classifyService(record, mapping),
  );

  const newTerms = listNewTerms(
    mapping,
    services.flatMap(({ terms }) => terms),
  );
  const mappingLines: string[] = [];
  if (newTerms.length > 0) {
    await appendTerms(mapping, newTerms);
    mappingLines.push(
      `Added ${formatCount(newTerms.length, 'term')} to ${options.mapping}`,
    );
  }
  if (services.every(({ serviceTypeIds }) => serviceTypeIds.length === 0)) {
    return [
      ...mappingLines,
      `No service was imported. In ${options.mapping}, fill in service_types for the terms that you want, and run the command again.`,
    ];
  }

  const rows = services.flatMap((service) =>
    convertService(service, startOfDay(now)),
  );
  const report = await importPartnerRows(
    { format: 'hsds', inputPath, rows, allowsRemoteServices: true },
    options,
  );
  return [...report, ...mappingLines];
}

export function createHsdsCommand(): Command {
  const command = new Command('hsds')
    .description('a directory in the Open Referral format (HSDS)')
    .argument('<path>', 'a JSON file, or a folder or ZIP file of CSV tables')
    .requiredOption(
      '--mapping <file>',
      "the spreadsheet that gives service types to the directory's terms; the command creates it and adds new terms",
    );
  return addPartnerOptions(command).action(
    (inputPath: string, options: HsdsOptions) =>
      runCommand(
        () => runHsdsImport(inputPath, options, new Date()),
        'No service was imported.',
      ),
  );
}
