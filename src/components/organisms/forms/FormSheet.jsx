import { FormikProvider } from 'formik';
import { useEffect, useState } from 'react';
import { SubmitButton } from '@components/molecules/SubmitButton';
import { OverlayPortal } from '@components/organisms/overlays/OverlayPortal';
import { SheetFrame } from '@components/organisms/overlays/SheetFrame';
import { hideToast } from '@hooks/actions/toast';
import { useConfirmDiscard } from '@hooks/forms/useDiscardGuard';
import { useForm } from '@hooks/forms/useForm';

/**
 * A bottom sheet that owns its form, closes after a save and asks before discarding input.
 * `children` and `footer` are nodes, or functions of the form.
 */
export function FormSheet(props) {
  // The form's state lives inside the Portal: state outside it reaches a TextInput one render late, which moves the cursor.
  return (
    <OverlayPortal>
      <FormSheetContent {...props} />
    </OverlayPortal>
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
  const [isClosing, setIsClosing] = useState(false);
  const form = useForm({ initialValues, validationSchema, onSubmit: submitAndDismiss });

  // The toast of the previous save would move a tall sheet's fields when it expires.
  useEffect(hideToast, []);

  async function submitAndDismiss(values, formikHelpers) {
    const result = await onSubmit(values, formikHelpers);
    if (result !== false) {
      setIsClosing(true);
    }
    return result;
  }

  async function requestDismiss() {
    // The input must stay while the save can still fail.
    if (form.isSubmitting) return;
    if (!form.hasUnsavedInput() || (await confirmDiscard())) {
      onDismiss();
    }
  }

  return (
    <FormikProvider value={form}>
      <SheetFrame
        title={title}
        onDismiss={requestDismiss}
        isClosing={isClosing}
        onClosed={onDismiss}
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
