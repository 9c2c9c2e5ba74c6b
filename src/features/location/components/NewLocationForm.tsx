import type { ReactElement } from 'react';

import type { CurrentLocation } from '@/lib/userData/currentLocation';
import { useLocationStore } from '@/stores/hooks';

import { LocationNameForm } from './LocationNameForm';

interface NewLocationFormProps {
  location: CurrentLocation;
  onSaved: () => void;
}

/** Asks for a name, then saves `location` and makes it active. */
export function NewLocationForm({
  location,
  onSaved,
}: NewLocationFormProps): ReactElement {
  const addSavedLocation = useLocationStore((state) => state.addSavedLocation);

  return (
    <LocationNameForm
      location={location}
      initialText={location.name ?? ''}
      saveText={(name) => addSavedLocation({ ...location, name })}
      onSaved={onSaved}
    />
  );
}
