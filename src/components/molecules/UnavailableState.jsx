import { faBoxOpen } from '@fortawesome/free-solid-svg-icons/faBoxOpen';
import { useTranslation } from 'react-i18next';
import { GoBackState } from './GoBackState';

export function UnavailableState() {
  const { t } = useTranslation();

  return <GoBackState icon={faBoxOpen} title={t('states.unavailableTitle')} message={t('states.unavailableMessage')} />;
}
