import { isPlainObject } from 'es-toolkit';

import type { PackageFile, ServiceRecord } from './types';
import { decodeText } from '../../decodeText';
import { createFileError } from '../../problems';

type JsonObject = ServiceRecord['record'];

/** Finds the services in a list, a page of the API, an organization or a service at a location. */
function listServices(value: unknown): JsonObject[] {
  if (Array.isArray(value)) {
    return value.flatMap(listServices);
  }
  if (!isPlainObject(value)) {
    return [];
  }
  const { contents, services, service, ...fields } = value;
  if (contents) {
    return listServices(contents);
  }
  if (services) {
    return listServices(services).map((item) => ({
      organization: fields,
      ...item,
    }));
  }
  if (service) {
    return listServices(service).map((item) => ({
      ...item,
      service_at_locations: [fields],
    }));
  }
  return 'id' in value && 'name' in value ? [value] : [];
}

function parseJson(filePath: string, bytes: Buffer): unknown {
  try {
    return JSON.parse(decodeText(bytes));
  } catch {
    throw createFileError(
      filePath,
      'This file is not JSON, or was cut short. Download it again.',
    );
  }
}

export async function readJsonServices({
  filePath,
  readBytes,
}: PackageFile): Promise<ServiceRecord[]> {
  return listServices(parseJson(filePath, await readBytes())).map((record) => ({
    position: { file: `${filePath}, service ${JSON.stringify(record.id)}` },
    record,
  }));
}
