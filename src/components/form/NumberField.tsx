import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

/**
 * Holds the text as typed; `parseDecimal` reads it. Whole numbers get the decimal keypad too: the
 * digit keypad would drop the point from a pasted "1.5" and leave 15.
 */
export function NumberField(fieldProps: TextFieldProps): ReactElement {
  return <TextField inputMode="decimal" selectTextOnFocus {...fieldProps} />;
}
