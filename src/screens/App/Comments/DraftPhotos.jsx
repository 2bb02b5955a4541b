import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@components/molecules/Notice';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { useServices } from '@context/ServicesContext';
import { useAction } from '@hooks/actions/useAction';
import { useStyles } from '@hooks/layout/useStyles';
import { LIMITS } from '@waydesk/domain';
import { DraftPhotoTile } from './DraftPhotoTile';
import { PhotoSourceTile } from './PhotoSourceTile';
import { PickErrorNotice } from './PickErrorNotice';

const MAX_PHOTO_COUNT = LIMITS.commentPhotoCount.max;

/** @param {{ photoPicker: ReturnType<import('./usePhotoPicking').usePhotoPicking> }} props */
export function DraftPhotos({ draft: { photos }, photoPicker }) {
  const { t } = useTranslation('comments');
  const styles = useStyles(createStyles);
  const { externalLinks } = useServices();
  const openingSettings = useAction(() => externalLinks.openSettings());
  const { pickError, isPicking, isCameraDenied } = photoPicker;

  return (
    <>
      <SectionHeader
        title={t('photos.title')}
        detail={
          isPicking ? t('photos.adding') : t('photos.countOfMax', { number: photos.length, max: MAX_PHOTO_COUNT })
        }
      />
      {pickError && <PickErrorNotice error={pickError} onRestart={photoPicker.restartApp} />}
      <View style={styles.tiles}>
        {photos.map((photo, index) => (
          <DraftPhotoTile
            key={photo.key}
            photo={photo}
            number={index + 1}
            onRemove={() => photoPicker.removePhoto(photo)}
          />
        ))}
        {!isCameraDenied && (
          <PhotoSourceTile
            icon={faCamera}
            label={t('photos.camera')}
            isDisabled={isPicking}
            onPress={() => photoPicker.pickPhotos('camera')}
          />
        )}
        <PhotoSourceTile
          icon={faImages}
          label={t('photos.gallery')}
          isDisabled={isPicking}
          onPress={() => photoPicker.pickPhotos('gallery')}
        />
      </View>
      {isCameraDenied && (
        <Notice
          type="neutral"
          icon={faCamera}
          message={t('photos.cameraDenied')}
          actionLabel={t('photos.allowCamera')}
          onAction={openingSettings.runAction}
        />
      )}
    </>
  );
}

function createStyles({ spacing }) {
  return { tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md } };
}
