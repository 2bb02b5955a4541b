import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { ButtonRow } from '@components/molecules/ButtonRow';
import { usePhoneCall } from '@components/organisms/usePhoneCall';

export function CustomerActions({ customer }) {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const { startCall, numberSheet } = usePhoneCall([{ phone: customer.phone }]);
  const buttonProps = { variant: 'tonal', size: 'small' };

  return (
    <>
      <ButtonRow>
        {Boolean(customer.phone) && (
          <Button
            {...buttonProps}
            icon={faPhone}
            label={t('actions.call')}
            aria-label={t('detail.call', { name: customer.name })}
            onPress={startCall}
          />
        )}
        <Button
          {...buttonProps}
          icon={faRoute}
          label={t('words.visit')}
          aria-label={t('detail.newVisit')}
          onPress={() => navigation.navigate('VisitEdit', { customerId: customer.id })}
        />
        <Button
          {...buttonProps}
          icon={faPlus}
          label={t('words.ticket')}
          aria-label={t('detail.newTicket')}
          onPress={() => navigation.navigate('TicketEdit', { customerId: customer.id })}
        />
      </ButtonRow>
      {numberSheet}
    </>
  );
}
