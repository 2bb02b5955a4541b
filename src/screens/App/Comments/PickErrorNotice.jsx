import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { LIMITS } from '@waydesk/domain';

/** Says why a photo was not added to the draft. */
export function PickErrorNotice({ error, onRestart }) {
  const { t } = useTranslation('comments');
  const { formatError } = useFormatters();

  switch (error.code) {
    case 'photo_lost':
      return <Notice type="warning" message={t('photos.lost')} />;
    case 'picker_unavailable':
      return (
        <Notice
          type="error"
          message={t('photos.pickerUnavailable')}
          actionLabel={t('photos.restart')}
          onAction={onRestart}
        />
      );
    case 'too_many_photos':
      return <Notice type="error" message={t('photos.tooMany', { max: LIMITS.commentPhotoCount.max })} />;
    case 'photo_queue_full':
    case 'storage_failed':
      return <Notice type="error" message={formatError(error)} />;
    default:
      return <Notice type="error" message={t('photos.pickFailed')} />;
  }
}
