import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useWriteFailureMessage } from '@/components/hooks/useWriteReporter';

export interface FormValues<Value> {
  value: Value;
}

interface SingleFieldFormOptions<Output> {
  schema: z.ZodType<Output, string>;
  initialText?: string;
  /** Resolves with false if the value could not be stored. The field then keeps its text and says so. */
  onSubmit: (value: Output) => Promise<boolean> | undefined;
}

interface SingleFieldForm<Output> {
  control: Control<FormValues<string>, unknown, FormValues<Output>>;
  text: string;
  setText: (text: string) => void;
  submitForm: () => void;
}

export function useSingleFieldForm<Output>({
  schema,
  initialText = '',
  onSubmit,
}: SingleFieldFormOptions<Output>): SingleFieldForm<Output> {
  const getFailureMessage = useWriteFailureMessage();
  const { control, formState, handleSubmit, setError, setValue } = useForm<
    FormValues<string>,
    unknown,
    FormValues<Output>
  >({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: initialText },
  });
  const text = useWatch({ control, name: 'value' });
  const { isSubmitting } = formState;

  const submitValues = handleSubmit(async ({ value }) => {
    if ((await onSubmit(value)) === false) {
      setError('root', { message: getFailureMessage() });
    }
  });

  function submitForm(): void {
    if (!isSubmitting) {
      void submitValues();
    }
  }

  return {
    control,
    text,
    setText: (nextText) => setValue('value', nextText),
    submitForm,
  };
}
