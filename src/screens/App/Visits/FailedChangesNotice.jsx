import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/molecules/Notice';
import { useFailedChanges } from '@hooks/useUnsentChanges';

/** A visit that was deleted or reassigned leaves the list, so no card there can show that work on it was refused. */
export function FailedChangesNotice({ style }) {
  const { t } = useTranslation('visits');
  const navigation = useNavigation();
  const failedCount = useFailedChanges().length;

  if (failedCount === 0) return null;
  return (
    <Notice
      type="error"
      title={t('list.notSent', { count: failedCount })}
      actionLabel={t('list.reviewNotSent')}
      onAction={() => navigation.navigate('Sync')}
      style={style}
    />
  );
}
