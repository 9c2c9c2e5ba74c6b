import { type ReactElement, useMemo } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/AdaptersContext';
import { FormField } from '@/components/forms/FormField';
import { useSingleFieldForm } from '@/components/forms/useSingleFieldForm';
import { Button } from '@/components/ui/Button';
import type { HintProps } from '@/components/ui/Hint';
import { useLanguage } from '@/components/ui/LanguageScope';
import type { ZipRecord } from '@/lib/geo/types';
import { createZipSchema } from '@/lib/geo/zipInput';
import { isolateLeftToRight } from '@/lib/i18n/bidi';
import { formatZipName } from '@/lib/userData/currentLocation';

interface ZipFormProps {
  autoFocus?: boolean;
  /** Called on each change to the text. */
  onEdit?: () => void;
  onSubmit: (zipRecord: ZipRecord) => void;
  onSwitchToTown: () => void;
}

export function ZipForm({
  autoFocus,
  onEdit,
  onSubmit,
  onSwitchToTown,
}: ZipFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { zipLookup } = useAdapters();
  const schema = useMemo(() => createZipSchema(zipLookup), [zipLookup]);
  const { control, text, submitForm } = useSingleFieldForm({
    schema,
    onSubmit: (zipRecord) => void onSubmit(zipRecord),
  });
  const { errors } = useFormState({ control });
  const isNotFound = errors.value?.message === 'zip_not_found';

  const typedZipRecord = schema.safeParse(text).data;
  const hint: HintProps = typedZipRecord
    ? {
        icon: 'check-circle',
        color: 'success',
        text: isolateLeftToRight(formatZipName(typedZipRecord), language),
      }
    : { icon: 'mailbox-outline', text: t('location.zipHint') };

  return (
    <>
      <FormField
        control={control}
        label={t('location.zipLabel')}
        hint={hint}
        isNumeric
        autoFocus={autoFocus}
        submitBehavior="submit"
        onChange={onEdit}
        onSubmitEditing={submitForm}
      />
      {/* A small screen has room for one button above the keyboard. */}
      {!isNotFound && (
        <Button
          icon="arrow-right"
          label={t('common.continue')}
          onPress={submitForm}
        />
      )}
      <Button
        variant="outline"
        icon="city-variant-outline"
        label={t('location.enterTown')}
        onPress={onSwitchToTown}
      />
    </>
  );
}
