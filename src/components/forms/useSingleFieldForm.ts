import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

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
  submitForm: () => void;
}

export function useSingleFieldForm<Output>({
  schema,
  initialText = '',
  onSubmit,
}: SingleFieldFormOptions<Output>): SingleFieldForm<Output> {
  const { control, formState, handleSubmit, setError } = useForm<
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
      setError('root', { type: 'write_failed' });
    }
  });

  function submitForm(): void {
    if (!isSubmitting) {
      void submitValues();
    }
  }

  return { control, text, submitForm };
}
