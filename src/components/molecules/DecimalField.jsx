import { TextField } from './TextField';

/** Validate it with `createDecimalSchema`. */
export function DecimalField({ isInteger = false, ...fieldProps }) {
  return (
    <TextField inputMode={isInteger ? 'numeric' : 'decimal'} autoCorrect={false} selectTextOnFocus {...fieldProps} />
  );
}
