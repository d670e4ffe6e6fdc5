import { type Context, use } from 'react';

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) throw new Error('Context was read outside its provider');
  return value;
}
