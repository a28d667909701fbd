import { type Context, use } from 'react';

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('This hook works only in the screens behind sign-in.');
  return value;
}
