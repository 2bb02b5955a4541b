import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { showToast } from '../actions/toast';

/** Opens the dialer or the mail app, and says so when the phone has none. */
export function useContactLinks() {
  const { t } = useTranslation();
  const { externalLinks, logger } = useServices();

  async function openLink(open, failureKey) {
    try {
      await open();
    } catch (error) {
      logger.warn('opening a contact link failed', error);
      showToast({ type: 'error', message: t(failureKey) });
    }
  }

  return {
    dialNumber: (dialString) => openLink(() => externalLinks.callPhone(dialString), 'links.callFailed'),
    composeEmail: (email) => openLink(() => externalLinks.composeEmail(email), 'links.emailFailed'),
  };
}
