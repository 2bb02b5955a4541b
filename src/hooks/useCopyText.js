import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { showToast } from './toast';
import { useAction } from './useAction';

/** Returns an action that copies `text` to the clipboard. */
export function useCopyText(text) {
  const { t } = useTranslation('sync');
  const { clipboard } = useServices();
  return useAction(async () => {
    await clipboard.copyText(text);
    showToast({ message: t('copied') });
  });
}
