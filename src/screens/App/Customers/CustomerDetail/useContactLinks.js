import { useTranslation } from 'react-i18next';

import { useServices } from '@context/ServicesContext';
import { showToast } from '@hooks/toast';

/** Opens the dialler or the mail app, and says so when the phone has none. */
export function useContactLinks() {
  const { t } = useTranslation('customers');
  const { externalLinks } = useServices();

  async function openLink(open, failureKey) {
    try {
      await open();
    } catch {
      showToast({ type: 'error', message: t(failureKey) });
    }
  }

  return {
    callPhone: (phone) => openLink(() => externalLinks.callPhone(phone), 'detail.callFailed'),
    composeEmail: (email) => openLink(() => externalLinks.composeEmail(email), 'detail.emailFailed'),
  };
}
