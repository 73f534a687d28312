import { createContext, useContext } from 'react';

import type { PsetMode } from '@/domain/pset';
import type { PsetForm } from '@/domain/psetForm/form';
import type { ToolRanges } from '@/domain/toolModel';
import type { TorqueUnit } from '@/domain/units';

/** What every part of the editor needs. No keystroke changes it, so memoised parts stay as they are. */
export interface EditorEnvironment {
  mode: PsetMode;
  units: TorqueUnit;
  ranges: ToolRanges;
  /** True once the user has tried to write or save. */
  isSubmitted: boolean;
  updateForm(applyEdit: (form: PsetForm) => PsetForm): void;
}

export const EditorContext = createContext<EditorEnvironment | null>(null);

export function useEditorContext(): EditorEnvironment {
  const environment = useContext(EditorContext);
  if (!environment) {
    throw new Error('useEditorContext requires an EditorContext provider');
  }
  return environment;
}
