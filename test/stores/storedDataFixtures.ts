import { createFakeAdapters } from '@test/fakes/createFakeAdapters';
import { createFakeKeyValueStorage } from '@test/fakes/fakeStorage';

export function serializeValues(values) {
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}

export function createAdaptersWithItems(items) {
  return createFakeAdapters({
    keyValueStorage: createFakeKeyValueStorage(items),
  });
}
