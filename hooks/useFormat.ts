import { createContext, use } from 'react';
import type { Format } from '@/lib/format/userFormat';

export const FormatContext = createContext<Format | null>(null);

export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error('The format is provided by Tabs');
  return format;
}
