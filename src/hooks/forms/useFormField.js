import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

/**
 * Binds a control to the enclosing form. `error` is translated, and set only once the field was touched.
 * `validate(value)` adds a rule that applies while the control is mounted.
 */
export function useFormField(name, validate) {
  const { t } = useTranslation();
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField({ name, validate });
  const errorText = error?.key ? t(error.key, error.values) : error;

  return {
    value,
    setValue,
    error: touched ? errorText : undefined,
    markTouched: () => setTouched(true, false),
    markUntouched: () => setTouched(false, false),
  };
}
