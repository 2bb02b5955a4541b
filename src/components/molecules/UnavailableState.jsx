import { faBoxOpen } from '@fortawesome/free-solid-svg-icons/faBoxOpen';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function UnavailableState() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={faBoxOpen}
      title={t('states.unavailableTitle')}
      message={t('states.unavailableMessage')}
      actionLabel={t('actions.goBack')}
      actionVariant="tonal"
      onAction={navigation.goBack}
    />
  );
}
