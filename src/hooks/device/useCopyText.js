import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { showToast } from '../actions/toast';
import { useAction } from '../actions/useAction';

/** Returns an action that copies `text` to the clipboard, and confirms it with `message` or a general one. */
export function useCopyText(text, message) {
  const { t } = useTranslation('sync');
  const { clipboard } = useServices();
  return useAction(async () => {
    await clipboard.copyText(text);
    showToast({ message: message ?? t('copied') });
  });
}
