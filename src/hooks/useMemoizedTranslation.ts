import type { FlatNamespace, TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Like `useTranslation`, but `t` caches its results until the component unmounts. An audit export
 * repeats a few labels in thousands of rows, and would spend most of its time in i18next.
 */
export function useMemoizedTranslation<
  const Namespaces extends [FlatNamespace, ...FlatNamespace[]],
>(namespaces: Namespaces): { t: TFunction<Namespaces> } {
  const { t } = useTranslation(namespaces);
  return useMemo(() => ({ t: memoizeResults(t) as TFunction<Namespaces> }), [t]);
}

function memoizeResults(translate: (...parameters: never[]) => unknown): unknown {
  const results = new Map<string, unknown>();
  return (...parameters: never[]) => {
    const cacheKey = JSON.stringify(parameters);
    if (!results.has(cacheKey)) {
      results.set(cacheKey, translate(...parameters));
    }
    return results.get(cacheKey);
  };
}
