import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useAccount } from '@/features/auth/presentation/hooks/useAccount';

interface RetainedValues<Values> {
  /** What the form held when the session expired. Only its next mount receives them. */
  retainedValues: Values | undefined;
  retainValues: (values: Values) => void;
}

const valuesByKey = new Map<string, FieldValues>();

/** Keeps a form's values in memory, per account and screen, while Sign-in replaces the screen. */
export function useRetainedValues<Values extends FieldValues>(): RetainedValues<Values> {
  const key = `${useAccount().id}/${useRoute().name}`;
  const [retainedValues] = useState(() => valuesByKey.get(key) as Values | undefined);
  useEffect(() => void valuesByKey.delete(key), [key]);
  return { retainedValues, retainValues: (values) => valuesByKey.set(key, values) };
}
