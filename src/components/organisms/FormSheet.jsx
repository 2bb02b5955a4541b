import { FormikProvider } from 'formik';
import { Portal } from 'react-native-paper';
import { useConfirmDiscard } from '@hooks/useDiscardGuard';
import { SubmitButton } from '@components/molecules/SubmitButton';
import { useForm } from '@hooks/useForm';
import { SheetFrame } from './SheetFrame';

/**
 * A bottom sheet that owns its form, closes after a save and asks before discarding input.
 * `children` and `footer` are nodes, or functions of the form.
 */
export function FormSheet(props) {
  // The form's state lives inside the Portal: state outside it reaches a TextInput one render late, which moves the cursor.
  return (
    <Portal>
      <FormSheetContent {...props} />
    </Portal>
  );
}

function renderWithForm(content, form) {
  return typeof content === 'function' ? content(form) : content;
}

function FormSheetContent({
  title,
  initialValues,
  validationSchema,
  onSubmit,
  onDismiss,
  submitLabel,
  submitIcon,
  submitVariant,
  footer,
  children,
}) {
  const confirmDiscard = useConfirmDiscard();
  const form = useForm({ initialValues, validationSchema, onSubmit: submitAndDismiss });

  async function submitAndDismiss(values, formikHelpers) {
    const result = await onSubmit(values, formikHelpers);
    if (result !== false) {
      onDismiss();
    }
    return result;
  }

  async function requestDismiss() {
    if (!form.dirty || (await confirmDiscard())) {
      onDismiss();
    }
  }

  return (
    <FormikProvider value={form}>
      <SheetFrame
        title={title}
        onDismiss={requestDismiss}
        footer={
          <>
            <SubmitButton form={form} label={submitLabel} icon={submitIcon} variant={submitVariant} />
            {renderWithForm(footer, form)}
          </>
        }
      >
        {renderWithForm(children, form)}
      </SheetFrame>
    </FormikProvider>
  );
}
