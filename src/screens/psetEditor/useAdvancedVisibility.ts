import { useCallback, useState } from 'react';

import { type FieldState, hasError } from '@/domain/psetForm/fieldState';

import { useEditorContext } from './EditorContext';

interface AdvancedVisibility {
  isVisible: boolean;
  /** Call it on each edit, so that a revealed field does not vanish while it is corrected. */
  keepVisible(): void;
}

/** Industrial mode shows the advanced `fields`. Assembly mode reveals them if one is invalid. */
export function useAdvancedVisibility(fields: FieldState[]): AdvancedVisibility {
  const isIndustrial = useEditorContext().mode === 'industrial';
  const [isKeptVisible, setIsKeptVisible] = useState(false);
  if (isIndustrial && isKeptVisible) {
    setIsKeptVisible(false);
  }
  return {
    isVisible: isIndustrial || isKeptVisible || hasError(fields),
    keepVisible: useCallback(() => setIsKeptVisible(!isIndustrial), [isIndustrial]),
  };
}
