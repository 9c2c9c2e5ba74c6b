import { type Context, use } from 'react';

/** Returns the value of `context`. Throws `errorMessage` if no provider has set it. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  errorMessage: string,
): Value {
  const value = use(context);
  if (value === null) {
    throw new Error(errorMessage);
  }
  return value;
}
