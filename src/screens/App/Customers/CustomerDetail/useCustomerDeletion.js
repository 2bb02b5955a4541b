import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@context/ConfirmContext';
import { useServices } from '@context/ServicesContext';
import { showToast } from '@hooks/actions/toast';
import { useAction } from '@hooks/actions/useAction';
import { useConfirmDeletion } from '@hooks/actions/useConfirmDeletion';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useCustomerCommands } from '@hooks/records/useCustomers';

/** Returns the function that explains why `customer` cannot be deleted, or asks and then deletes it. */
export function useCustomerDeletion(customer) {
  const { t } = useTranslation('customers');
  const { formatError } = useFormatters();
  const navigation = useNavigation();
  const { logger } = useServices();
  const confirm = useConfirm();
  const confirmDeletion = useConfirmDeletion();
  const { assertCustomerIsDeletable: assertIsDeletable, deleteCustomer } = useCustomerCommands();

  async function deleteIfAllowed() {
    try {
      await assertIsDeletable(customer);
    } catch (error) {
      logger.info('customer deletion is blocked', error);
      await confirm({ title: t('delete.blockedTitle'), message: formatError(error), icon: faLock, hasCancel: false });
      return;
    }
    const isConfirmed = await confirmDeletion({
      title: t('delete.title'),
      message: t('delete.message', { name: customer.name }),
    });
    if (!isConfirmed) return;
    // Leaving first keeps "No longer available" from showing while the screen slides out.
    navigation.goBack();
    await deleteCustomer(customer.id);
    showToast({ message: t('delete.done') });
  }

  return useAction(deleteIfAllowed).runAction;
}
