import type { ReactNode } from 'react';

import type { Resource } from '@/lib/catalog/types';

import {
  identifierRevealsLocation,
  revealsLocation,
} from '../../confidential/locationText';
import type { Address } from '../../rows/address';

export function ResourceName({
  resource,
}: {
  resource: Pick<Resource, 'id' | 'name'>;
}): ReactNode {
  return (
    <>
      <b dir="auto">{resource.name.en}</b>
      <small>{resource.id}</small>
    </>
  );
}

/** Names a resource that is not in the feed, and whose name or id may therefore hold a secret `address`. */
export function UnpublishedName({
  resource: { id, name },
  address,
}: {
  resource: Resource;
  address: Address;
}): ReactNode {
  return (
    <ResourceName
      resource={{
        id: identifierRevealsLocation(id, address) ? '' : id,
        name: revealsLocation(name.en, address)
          ? { en: '(Name hidden: it may hold an address)' }
          : name,
      }}
    />
  );
}
