import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

import { CharacterCounter } from './CharacterCounter';
import type { FormValues } from './useSingleFieldForm';

const ERROR_CODES = [
  'zip_format',
  'zip_not_found',
  'duplicate_location',
  'empty',
  'too_long',
] as const;

interface FormFieldProps<Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'errorMessage'
> {
  control: Control<FormValues<string>, unknown, FormValues<Output>>;
  /** Shows a counter. Longer text stays in the field, and the schema refuses it. */
  characterLimit?: number;
}

/** The field of a form made by `useSingleFieldForm`. */
export function FormField<Output>({
  control,
  characterLimit,
  ...fieldProps
}: FormFieldProps<Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState, formState } = useController({
    control,
    name: 'value',
  });

  function getErrorMessage(): string | null {
    const errorCode = ERROR_CODES.find(
      (code) => code === fieldState.error?.message,
    );
    if (errorCode) {
      return t(`form.errors.${errorCode}`);
    }
    return formState.errors.root?.message ?? null;
  }

  return (
    <TextField
      {...fieldProps}
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={getErrorMessage()}
      counter={
        characterLimit !== undefined && (
          <CharacterCounter text={field.value} maxLength={characterLimit} />
        )
      }
    />
  );
}
