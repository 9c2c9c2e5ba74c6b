import { mdiSwapHorizontal } from '@mdi/js';
import { partition } from 'es-toolkit';
import { isDeepStrictEqual } from 'node:util';
import type { ReactNode } from 'react';

import type { Resource } from '@/lib/catalog/types';

import type { Changes, ResourcePair } from '../../build/changes';
import { STARTER_VERSION } from '../../build/versions';
import { Disclosure } from '../components/Disclosure';
import { ItemTable } from '../components/ItemTable';
import { ResourceName, UnpublishedName } from '../components/ResourceName';
import { listFieldChanges } from '../fieldChanges';
import { formatArea, formatServices } from '../resourceText';
import type { ReportData, ReportSection } from '../types';

/** A table shows only its first rows, so the hotlines go there. */
function moveHotlinesFirst<Item>(
  items: Item[],
  getResource: (item: Item) => Resource,
): Item[] {
  return partition(items, (item) => getResource(item).lat === undefined).flat();
}

function FieldChanges({ pair }: { pair: ResourcePair }): ReactNode {
  return listFieldChanges(pair).map(({ label, oldText, newText }) => (
    <div key={label}>
      <span className="muted">{label}: </span>
      {oldText && <del>{oldText}</del>}
      <bdi>{newText ?? 'changed'}</bdi>
    </div>
  ));
}

function ChangeLists({ added, changed, merged, removed }: Changes): ReactNode {
  // A new edition of a federal list dates every row anew.
  const [redated, edited] = partition(changed, ({ previous, current }) =>
    isDeepStrictEqual({ ...previous, updatedAt: current.updatedAt }, current),
  );
  return (
    <>
      <Disclosure title="Removed" itemCount={removed.length} tone="danger">
        <ItemTable
          items={moveHotlinesFirst(removed, (resource) => resource)}
          columns={[
            [
              'Resource',
              (resource) => (
                <UnpublishedName resource={resource} address={resource} />
              ),
            ],
            ['Where', formatArea],
            ['Services', formatServices],
          ]}
        />
      </Disclosure>
      <Disclosure title="Added" itemCount={added.length} tone="success">
        <ItemTable
          items={moveHotlinesFirst(added, (resource) => resource)}
          columns={[
            ['Resource', (resource) => <ResourceName resource={resource} />],
            ['Where', formatArea],
            ['Services', formatServices],
          ]}
        />
      </Disclosure>
      <Disclosure title="Changed" itemCount={changed.length} tone="primary">
        <ItemTable
          items={[
            ...moveHotlinesFirst(edited, ({ current }) => current),
            ...redated,
          ]}
          columns={[
            ['Resource', ({ current }) => <ResourceName resource={current} />],
            ['What is new', (pair) => <FieldChanges pair={pair} />],
          ]}
        />
      </Disclosure>
      <Disclosure title="Merged" itemCount={merged.length} tone="primary">
        <p>
          These are not removed. A saved item opens the resource that took it
          in.
        </p>
        <ItemTable
          items={merged}
          columns={[
            [
              'Resource',
              ({ previous }) => (
                <UnpublishedName resource={previous} address={previous} />
              ),
            ],
            [
              'Now part of',
              ({ current }) => <ResourceName resource={current} />,
            ],
          ]}
        />
      </Disclosure>
    </>
  );
}

function describeBaseline({ changes, previousFeed }: ReportData): string {
  if (!previousFeed) {
    return 'This is the first release, so every resource is new.';
  }
  const baseline =
    previousFeed.version === STARTER_VERSION
      ? 'the list that comes with the app'
      : `version ${previousFeed.version}`;
  return Object.values(changes).every(({ length }) => length === 0)
    ? `The resources are the same as in ${baseline}.`
    : `Compared with ${baseline}.`;
}

export function createChangesSection(data: ReportData): ReportSection {
  return {
    title: 'Changes',
    iconPath: mdiSwapHorizontal,
    content: (
      <>
        <p>{describeBaseline(data)}</p>
        <ChangeLists {...data.changes} />
      </>
    ),
  };
}
