import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '@components/atoms/Card';
import { ListRow } from '@components/molecules/ListRow';
import { useStyles } from '@hooks/layout/useStyles';
import { useUnpostedDraft } from '@hooks/records/useCommentDraft';

/**
 * Leads back to the user's unposted comment. Renders nothing without one.
 * @param {{ parent: import('@repositories/entryRepository').EntryParent }} props
 */
export function CommentDraftCard({ parent, style }) {
  const { t } = useTranslation('comments');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const draft = useUnpostedDraft(parent);

  if (!draft) {
    return null;
  }
  const body = draft.body.trim();
  const photoText = draft.photos.length > 0 && t('photos.count', { count: draft.photos.length });
  return (
    <Card isPadded={false} style={[styles.card, style]}>
      <ListRow
        icon={faPen}
        label={body && photoText ? `${t('draft.label')} · ${photoText}` : t('draft.label')}
        title={body || photoText}
        numberOfLines={1}
        onPress={() => navigation.navigate('CommentComposer', parent)}
      />
    </Card>
  );
}

function createStyles({ colors }) {
  return { card: { borderStyle: 'dashed', borderColor: colors.outline } };
}
