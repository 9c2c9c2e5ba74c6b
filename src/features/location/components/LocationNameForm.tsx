import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortTextForm } from '@/components/forms/ShortTextForm';
import { findDuplicateLocation } from '@/lib/userData/savedLocations';
import {
  locationNameSchema,
  MAX_LOCATION_NAME_LENGTH,
} from '@/lib/userData/textSchemas';
import { useLocationStore } from '@/stores/hooks';

interface LocationNameFormProps extends Pick<
  ComponentProps<typeof ShortTextForm>,
  'initialText' | 'saveText' | 'onSaved'
> {
  /** Has an `id` if it is already saved. */
  location: { id?: string; zip: string | null };
}

export function LocationNameForm({
  location: { id, zip },
  ...formProps
}: LocationNameFormProps): ReactElement {
  const { t } = useTranslation();
  const savedLocations = useLocationStore((state) => state.savedLocations);
  const schema = locationNameSchema.refine(
    (name) => !findDuplicateLocation(savedLocations, { id, name, zip }),
    'duplicate_location',
  );

  return (
    <ShortTextForm
      label={t('location.nameLabel')}
      placeholder={t('location.namePlaceholder')}
      schema={schema}
      characterLimit={MAX_LOCATION_NAME_LENGTH}
      {...formProps}
    />
  );
}
