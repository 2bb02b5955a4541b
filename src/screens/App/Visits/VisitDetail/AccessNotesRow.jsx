import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { useTranslation } from 'react-i18next';
import { NoteRow } from './NoteRow';

export function AccessNotesRow({ accessNotes, isPadded }) {
  const { t } = useTranslation('visitDetail');
  return <NoteRow icon={faKey} iconColor="amber" label={t('access')} text={accessNotes} isPadded={isPadded} />;
}
