import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useResource } from '@/components/hooks/useCatalog';
import type { Resource } from '@/lib/catalog/types';

import { MissingResourceScreen } from './MissingResourceScreen';
import { NoteEditor } from '../components/NoteEditor';
import { useUserDataId } from '../hooks/useSavedItems';

export function NoteScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const listedResource = useResource(id);
  const userDataId = useUserDataId(id, listedResource);

  // Keeps the editor, and the typed text, if an update removes the resource meanwhile.
  const [resource, setResource] = useState<Resource | null>(null);
  if (listedResource && !resource) {
    setResource({ ...listedResource, id: userDataId });
  }

  return resource ? (
    <NoteEditor resource={resource} />
  ) : (
    <MissingResourceScreen resourceId={id} />
  );
}
