import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import { listPhoneNumbers } from '@formatters/phoneInput';
import { showToast } from './toast';
import { useRegionCode } from './useRegionCode';

/** Opens the dialer or the mail app, and says so when the phone has none. */
export function useContactLinks() {
  const { t } = useTranslation();
  const { externalLinks, logger } = useServices();
  const regionCode = useRegionCode();

  async function openLink(open, failureKey) {
    try {
      await open();
    } catch (error) {
      logger.warn('opening a contact link failed', error);
      showToast({ type: 'error', message: t(failureKey) });
    }
  }

  function dialNumber(dialString) {
    return openLink(() => externalLinks.callPhone(dialString), 'links.callFailed');
  }

  return {
    callPhone: (phone) => dialNumber(listPhoneNumbers(phone, regionCode)[0]?.dialString ?? phone),
    dialNumber,
    composeEmail: (email) => openLink(() => externalLinks.composeEmail(email), 'links.emailFailed'),
  };
}
