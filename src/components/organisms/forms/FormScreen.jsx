import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { Text } from '@components/atoms/Text';
import { SubmitButton } from '@components/molecules/SubmitButton';
import { Screen } from '@components/organisms/Screen';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { useDiscardGuard } from '@hooks/forms/useDiscardGuard';

/** A Screen for a `useForm` form: scrolling fields, a fixed submit button, and a question before input is discarded. */
export function FormScreen({ form, submitLabel, children, ...screenProps }) {
  const { t } = useTranslation();
  useDiscardGuard(form.dirty, form.hasUnsavedInput);

  const footer = (
    <>
      {form.submitCount > 0 && !form.isValid && (
        <Text variant="secondary" color="error" align="center">
          {t('validation.checkFields')}
        </Text>
      )}
      <SubmitButton form={form} label={submitLabel} />
    </>
  );

  return (
    <FormikProvider value={form}>
      <Screen variant="close" footer={footer} {...screenProps}>
        <ScrollBody>{children}</ScrollBody>
      </Screen>
    </FormikProvider>
  );
}
