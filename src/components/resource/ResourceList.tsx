import type { ReactElement, Ref } from 'react';

import { SpokenList } from '@/components/SpokenList';
import { useLanguage } from '@/components/ui/LanguageScope';
import type { Section, SectionListHandle } from '@/components/ui/SectionList';
import type { ListedResource, ResourceFilter } from '@/lib/catalog/queryTypes';
import { createRowUtterances } from '@/lib/format/rowUtterances';
import { useCatalogStore } from '@/stores/hooks';

import { ResourceRow } from './ResourceRow';

interface ResourceListProps {
  ref?: Ref<SectionListHandle>;
  sections: Section<ListedResource>[];
  filter: ResourceFilter;
  contentKey?: string;
  header?: ReactElement;
  paddingTop?: number;
}

export function ResourceList({
  filter,
  ...listProps
}: ResourceListProps): ReactElement {
  const language = useLanguage();
  const categories = useCatalogStore((state) => state.categories);

  return (
    <SpokenList
      {...listProps}
      getItemKey={({ resource }) => resource.id}
      createUtterances={({ resource }) =>
        createRowUtterances(
          resource,
          { filter, categories, language },
          new Date(),
        )
      }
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
