import { useContext, type Context } from 'react';

/** Reads a context that has no default, and names the provider if it is missing. */
export function useProvided<Value>(context: Context<Value | null>, providerName: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`This component must be inside ${providerName}.`);
  return value;
}
