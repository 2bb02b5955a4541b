import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listPhoneNumbers } from '@formatters/input/phoneInput';
import { showToast } from '@hooks/actions/toast';
import { useContactLinks } from '@hooks/device/useContactLinks';
import { useRegionCode } from '@hooks/device/useRegionCode';
import { ActionSheet } from './overlays/ActionSheet';

/**
 * `startCall` dials the only number of `contacts`, and otherwise opens `numberSheet`, which the caller renders.
 * @param {{ phone: string, name?: string, role?: string }[]} contacts one `phone` can hold several numbers
 */
export function usePhoneCall(contacts, sheetTitle) {
  const { t } = useTranslation('input');
  const { dialNumber } = useContactLinks();
  const regionCode = useRegionCode();
  const [items, setItems] = useState(null);

  function buildItem({ name, role }, { number, extension, dialString }) {
    const numberText = extension ? t('call.extension', { number, extension }) : number;
    return {
      icon: faPhone,
      label: name ?? numberText,
      description: name && [role, numberText].filter(Boolean).join(' · '),
      onPress: () => dialNumber(dialString),
    };
  }

  function startCall() {
    const numberItems = contacts.flatMap((contact) =>
      listPhoneNumbers(contact.phone, regionCode).map((phoneNumber) => buildItem(contact, phoneNumber)),
    );
    if (numberItems.length === 0)
      showToast({ type: 'error', message: t('call.noNumber', { text: contacts[0].phone }) });
    else if (numberItems.length === 1 && contacts.length === 1) numberItems[0].onPress();
    else setItems(numberItems);
  }

  const numberSheet = items && (
    <ActionSheet title={sheetTitle ?? t('call.chooseNumber')} items={items} onDismiss={() => setItems(null)} />
  );
  return { startCall, numberSheet };
}
