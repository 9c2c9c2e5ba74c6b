import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShortTextForm } from '@/components/forms/ShortTextForm';
import {
  locationNameSchema,
  MAX_LOCATION_NAME_LENGTH,
} from '@/lib/userData/textSchemas';

type LocationNameFormProps = Pick<
  ComponentProps<typeof ShortTextForm>,
  'initialText' | 'saveText' | 'onSaved'
>;

export function LocationNameForm(props: LocationNameFormProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ShortTextForm
      label={t('location.nameLabel')}
      placeholder={t('location.namePlaceholder')}
      schema={locationNameSchema}
      characterLimit={MAX_LOCATION_NAME_LENGTH}
      {...props}
    />
  );
}
