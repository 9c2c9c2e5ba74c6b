import type { ReactElement, Ref } from 'react';

import {
  type Section,
  SectionList,
  type SectionListHandle,
} from '@/components/ui/SectionList';
import type { ListedResource, ResourceFilter } from '@/lib/catalog/queryTypes';

import { ResourceRow } from './ResourceRow';

interface ResourceListProps {
  ref?: Ref<SectionListHandle>;
  sections: Section<ListedResource>[];
  filter: ResourceFilter;
  header?: ReactElement;
}

export function ResourceList({
  filter,
  ...listProps
}: ResourceListProps): ReactElement {
  return (
    <SectionList
      {...listProps}
      getItemKey={({ resource }) => resource.id}
      renderItem={({ resource, distanceMiles }) => (
        <ResourceRow
          resource={resource}
          distanceMiles={distanceMiles}
          filter={filter}
        />
      )}
    />
  );
}
