import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@components/atoms/Icon';
import { Touchable } from '@components/atoms/Touchable';
import { PhotoTile } from '@components/organisms/comments/PhotoTile';
import { useStyles } from '@hooks/layout/useStyles';
import { useDraftPhotoUri } from '@hooks/records/useCommentDraft';

export function DraftPhotoTile({ photo, number, onRemove }) {
  const { t } = useTranslation('comments');
  const styles = useStyles(createStyles);
  const { data: uri } = useDraftPhotoUri(photo);

  return (
    <View>
      <PhotoTile uri={uri} label={t('photos.numbered', { number })} />
      <Touchable aria-label={t('photos.remove', { number })} onPress={onRemove} style={styles.removeTarget}>
        <View style={styles.removeBadge}>
          <Icon icon={faXmark} size={12} color="inverseOnSurface" />
        </View>
      </Touchable>
    </View>
  );
}

function createStyles({ colors, radii, sizes }) {
  return {
    removeTarget: {
      position: 'absolute',
      top: -6,
      right: -6,
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'flex-end',
    },
    removeBadge: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.inverseSurface,
    },
  };
}
