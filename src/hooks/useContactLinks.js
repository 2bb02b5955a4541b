import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { showToast } from './toast';

/** Opens the dialer or the mail app, and says so when the phone has none. */
export function useContactLinks() {
  const { t } = useTranslation();
  const { externalLinks } = useServices();

  async function openLink(open, failureKey) {
    try {
      await open();
    } catch {
      showToast({ type: 'error', message: t(failureKey) });
    }
  }

  return {
    callPhone: (phone) => openLink(() => externalLinks.callPhone(phone), 'links.callFailed'),
    composeEmail: (email) => openLink(() => externalLinks.composeEmail(email), 'links.emailFailed'),
  };
}
