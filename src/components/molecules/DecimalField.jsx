import { TextField } from './TextField';

/** Validate it with `createDecimalSchema`. */
export function DecimalField(fieldProps) {
  return <TextField inputMode="decimal" autoCorrect={false} selectTextOnFocus {...fieldProps} />;
}
