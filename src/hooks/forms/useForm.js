import { useFormik, yupToFormErrors } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { ValidationError } from 'yup';
import { useServices } from '@context/ServicesContext';
import { useFormatters } from '../formatting/useFormatters';

// A local save finishes between the two taps of a double tap, while the form is still on screen.
const REPEAT_SUBMIT_WINDOW_MS = 1500;

/**
 * Formik with `submitInput()`, `submitError`, `hasUnsavedInput()` and `allowDiscard()`.
 * `onSubmit(values, formikHelpers)` receives the values as cast by `validationSchema`. If it
 * rejects, the input stays and `submitError` is set. It returns false when it did not save.
 */
export function useForm({ initialValues, validationSchema, onSubmit }) {
  const { t } = useTranslation();
  const { clock, logger } = useServices();
  const { decimalSeparator, formatError } = useFormatters();
  const [submitError, setSubmitError] = useState(null);
  const isSubmittingRef = useRef(false);
  const lastSaveRef = useRef(null);
  const formik = useFormik({ initialValues, validate: validateValues, onSubmit: saveValues });

  function validateValues(values) {
    try {
      validationSchema?.validateSync(values, { abortEarly: false, context: { decimalSeparator } });
      return {};
    } catch (error) {
      if (!ValidationError.isError(error)) {
        throw error;
      }
      return yupToFormErrors(error);
    }
  }

  async function saveValues(values, formikHelpers) {
    const result = await onSubmit(validationSchema?.cast(values) ?? values, formikHelpers);
    if (result !== false) {
      lastSaveRef.current = { values, savedAtMs: clock.now() };
    }
  }

  function areValuesSaved() {
    return lastSaveRef.current?.values === formik.values;
  }

  async function submitInput() {
    const isRepeat = areValuesSaved() && clock.now() - lastSaveRef.current.savedAtMs < REPEAT_SUBMIT_WINDOW_MS;
    if (isSubmittingRef.current || isRepeat) {
      return;
    }
    isSubmittingRef.current = true;
    setSubmitError(null);
    // The keyboard can cover an error, and the next screen does not avoid a keyboard that opened before it mounted.
    Keyboard.dismiss();
    try {
      // `aria-live` has no effect on iOS, or on a Text on Android, so errors are announced.
      const isInvalid = Object.keys(validateValues(formik.values)).length > 0;
      if (isInvalid) AccessibilityInfo.announceForAccessibility(t('validation.checkFields'));
      await formik.submitForm();
    } catch (error) {
      logger.warn('form submission failed', error);
      setSubmitError(error);
      AccessibilityInfo.announceForAccessibility(formatError(error));
    } finally {
      isSubmittingRef.current = false;
    }
  }

  function hasUnsavedInput() {
    return formik.dirty && !isSubmittingRef.current && !areValuesSaved();
  }

  function allowDiscard() {
    lastSaveRef.current = { values: formik.values, savedAtMs: clock.now() };
  }

  return { ...formik, submitInput, submitError, hasUnsavedInput, allowDiscard };
}
