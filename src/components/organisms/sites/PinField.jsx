import { faMapPin } from '@fortawesome/free-solid-svg-icons/faMapPin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { isPinForAnotherAddress } from '@calculations/sitePin';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { useFormField } from '@hooks/forms/useFormField';
import { isSamePin } from '@waydesk/domain';
import { PinSheet } from './PinSheet';

function describePin(pin, address, sitePin) {
  if (!pin) return { titleKey: 'pin.none', hintKey: 'pin.noneHint', tone: 'gray' };
  if (isPinForAnotherAddress({ pin, address }))
    return { titleKey: 'pin.placed', hintKey: 'pin.checkHint', tone: 'amber' };
  if (isSamePin(pin, sitePin)) return { titleKey: 'pin.ofSite', hintKey: 'pin.moveHint', tone: 'primary' };
  return { titleKey: pin.isReused ? 'pin.reused' : 'pin.placed', hintKey: 'pin.moveHint', tone: 'primary' };
}

/**
 * The form value is a FormPin or null. A visit's form also passes `lastPin`, that of the last visit at `address`, and
 * `sitePin`, that of its site.
 */
export function PinField({ name, address, lastPin, sitePin }) {
  const { t } = useTranslation('visits');
  const field = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);
  const { titleKey, hintKey, tone } = describePin(field.value, address, sitePin);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function changePin(pin) {
    field.setValue(pin && { ...pin, address, isReused: isSamePin(pin, lastPin) });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={faMapPin} tone={tone} />}
          title={t(titleKey)}
          subtitle={t(hintKey)}
          onPress={openSheet}
        />
      </RowGroup>
      {isOpen && (
        <PinSheet
          pin={field.value}
          lastPin={lastPin}
          address={address}
          onChange={changePin}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
