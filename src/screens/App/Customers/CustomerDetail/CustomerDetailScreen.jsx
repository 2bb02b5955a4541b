import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrash } from '@fortawesome/free-solid-svg-icons/faTrash';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BelowFold } from '@components/atoms/BelowFold';
import { IconButton } from '@components/atoms/IconButton';
import { RecordLoader } from '@components/organisms/RecordLoader';
import { Screen } from '@components/organisms/Screen';
import { ScrollBody } from '@components/organisms/ScrollBody';
import { Conflicts } from '@components/organisms/sync/Conflicts';
import { FailedChanges } from '@components/organisms/sync/FailedChanges';
import { useSyncNow } from '@hooks/sync/useSyncStatus';
import { InsightCards } from '../Insights/InsightCards';
import { ContactSection } from './ContactSection';
import { ContractSection } from './ContractSection';
import { CustomerActions } from './CustomerActions';
import { CustomerHeading } from './CustomerHeading';
import { CustomerNotes } from './CustomerNotes';
import { DetailsSection } from './DetailsSection';
import { PlanSection } from './PlanSection';
import { SiteSection } from './SiteSection';
import { TicketSection } from './TicketSection';
import { UpcomingVisitSection } from './UpcomingVisitSection';
import { useCustomerDeletion } from './useCustomerDeletion';

export function CustomerDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <RecordLoader resource="customers" recordId={route.params.customerId} title={t('words.customer')}>
      {(customer) => <CustomerDetail key={customer.id} customer={customer} />}
    </RecordLoader>
  );
}

function CustomerDetail({ customer }) {
  const customerId = customer.id;
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const syncNow = useSyncNow();
  const requestDeletion = useCustomerDeletion(customer);

  return (
    <Screen
      actions={
        <IconButton
          variant="appBar"
          icon={faPen}
          label={t('form.editTitle')}
          onPress={() => navigation.navigate('CustomerEdit', { customerId })}
        />
      }
      menuItems={[{ label: t('delete.action'), icon: faTrash, isDestructive: true, onPress: requestDeletion }]}
      headerContent={<CustomerHeading customer={customer} />}
    >
      <ScrollBody onRefresh={syncNow}>
        <FailedChanges scope={{ customerId }} />
        <Conflicts scope={{ customerId }} />
        <CustomerActions customer={customer} />
        <CustomerNotes notes={customer.notes} />
        <InsightCards customerId={customerId} />
        <ContactSection customerId={customerId} />
        <SiteSection customerId={customerId} />
        <BelowFold>
          <ContractSection customerId={customerId} />
          <BelowFold>
            <PlanSection customerId={customerId} />
            <DetailsSection customer={customer} />
            <TicketSection customerId={customerId} />
            <UpcomingVisitSection customerId={customerId} />
          </BelowFold>
        </BelowFold>
      </ScrollBody>
    </Screen>
  );
}
