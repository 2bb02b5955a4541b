import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { useThumbnailDownload } from '@hooks/records/useImageUri';

/** Downloads `photoKeys` ahead of the handover, and says how many the customer will not be able to see. */
export function MissingPhotosNotice({ photoKeys }) {
  const { t } = useTranslation('signOff');
  const count = useThumbnailDownload(photoKeys).length;

  if (count === 0) return null;
  return (
    <Notice
      type="warning"
      title={t('missingPhotos.title', { count })}
      message={t('missingPhotos.message', { count })}
    />
  );
}
