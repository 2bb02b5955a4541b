import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faFloppyDisk } from '@fortawesome/free-solid-svg-icons/faFloppyDisk';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { Text } from '@components/atoms/Text';
import { SegmentedControl } from '@components/molecules/SegmentedControl';
import { SubmitButton } from '@components/molecules/SubmitButton';
import { TextField } from '@components/molecules/TextField';
import { ClosedTicketNotice } from '@components/organisms/ClosedTicketNotice';
import { ActionSheet } from '@components/organisms/overlays/ActionSheet';
import { Screen } from '@components/organisms/Screen';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { LIMITS } from '@waydesk/domain';
import { DraftPhotos } from './DraftPhotos';
import { useCommentComposer } from './useCommentComposer';
import { usePhotoPicking } from './usePhotoPicking';

export function CommentComposer({ storedDraft, isPublicByDefault, pickErrorCode }) {
  const { t } = useTranslation('comments');
  const composer = useCommentComposer({ storedDraft, isPublicByDefault });
  const { form, draft } = composer;
  const photoPicker = usePhotoPicking(draft, { pickErrorCode });
  const visibility = draft.internal ? 'internal' : 'public';
  const footer = (
    <SubmitButton
      form={form}
      label={t(`composer.post.${visibility}`)}
      icon={faPaperPlane}
      isDisabled={photoPicker.isPicking}
    />
  );

  return (
    <FormikProvider value={form}>
      <Screen variant="close" title={t('composer.title')} footer={footer}>
        <ScrollBody>
          {/* A visit accepts comments even when its ticket is closed. */}
          <ClosedTicketNotice ticketId={draft.parent.visitId ? null : draft.parent.ticketId} />
          <SegmentedControl
            label={t('composer.visibility')}
            options={[
              { value: 'internal', label: t('words.internal'), icon: faLock },
              { value: 'public', label: t('words.public'), icon: faEye },
            ]}
            value={visibility}
            onChange={(value) => form.setFieldValue('internal', value === 'internal')}
          />
          <Text variant="secondary" color="onSurfaceVariant">
            {t(`composer.audience.${visibility}`)}
          </Text>
          <TextField name="body" label={t('composer.body')} lineCount={6} characterLimit={LIMITS.commentBody.max} />
          <DraftPhotos draft={draft} photoPicker={photoPicker} />
        </ScrollBody>
      </Screen>
      {composer.isLeaveRequested && (
        <ActionSheet
          title={t('draft.leaveTitle')}
          items={[
            {
              label: t('draft.keep'),
              description: t('draft.keepDescription'),
              icon: faFloppyDisk,
              onPress: composer.keepAndLeave,
            },
            { label: t('draft.discard'), icon: faTrash, isDestructive: true, onPress: composer.discardAndLeave },
          ]}
          onDismiss={composer.cancelLeave}
        />
      )}
    </FormikProvider>
  );
}
