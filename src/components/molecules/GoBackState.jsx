import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** An EmptyState whose action leaves the screen. */
export function GoBackState({ icon, title, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={icon}
      title={title}
      message={message}
      actionLabel={t('actions.goBack')}
      actionVariant="tonal"
      onAction={navigation.goBack}
    />
  );
}
