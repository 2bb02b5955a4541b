import { useField } from 'formik';
import { useTranslation } from 'react-i18next';

/** Binds a control to the enclosing form. `error` is translated, and set only once the field was touched. */
export function useFormField(name) {
  const { t } = useTranslation();
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField(name);
  const errorText = error?.key ? t(error.key, error.values) : error;

  return { value, setValue, error: touched ? errorText : undefined, markTouched: () => setTouched(true, false) };
}
