import {useContext, type Context} from 'react';

/** Reads a context that has no sensible value outside its provider. */
export function useRequired<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error('A context was read outside its provider');
  }
  return value;
}
