import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { clearFilterCriteria, getFilteredColleagueId } from '@calculations/ticketFilter';
import { Button } from '@components/atoms/Button';
import { ButtonRow } from '@components/molecules/ButtonRow';
import { OutlinedButton } from '@components/molecules/OutlinedButton';
import { BottomSheet } from '@components/organisms/overlays/BottomSheet';
import { CustomerPickerSheet } from '@components/organisms/pickers/CustomerPickerSheet';
import { MemberPickerSheet } from '@components/organisms/pickers/MemberPickerSheet';
import { useAction } from '@hooks/actions/useAction';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useCurrentMember, useFormatMemberName } from '@hooks/records/useMembers';
import { useTicketFilterCommands } from '@hooks/records/useTicketFilter';
import { useRecord } from '@hooks/records/useWorkspaceQuery';
import { TICKET_STATUSES } from '@waydesk/domain';
import { ChipGroup } from './ChipGroup';
import { buildPriorityOptions, buildSortOptions } from './ticketOptions';
import { UpdatedRangeFields } from './UpdatedRangeFields';

const COLLEAGUE_OPTION = 'colleague';

/** Edits a copy of `savedFilter`, which the main button saves. `countMatches(filter)` labels that button. */
export function TicketFilterSheet({ savedFilter, countMatches, onDismiss }) {
  const { t } = useTranslation('tickets');
  const { formatNumber } = useFormatters();
  const { updateTicketFilter } = useTicketFilterCommands();
  const [filter, setFilter] = useState(savedFilter);
  const [openPicker, setOpenPicker] = useState(null);
  const { userId } = useCurrentMember();
  const formatMemberName = useFormatMemberName();
  const colleagueId = getFilteredColleagueId(filter);
  const { data: customer } = useRecord('customers', filter.customerId);
  const saving = useAction(saveFilter);
  const matchCount = countMatches(filter);

  function changeFilter(changes) {
    setFilter((current) => ({ ...current, ...changes }));
  }

  async function saveFilter() {
    if (filter !== savedFilter) await updateTicketFilter(filter);
    onDismiss();
  }

  const footer = (
    <ButtonRow>
      <Button variant="tonal" label={t('filters.reset')} onPress={() => setFilter(clearFilterCriteria(filter))} />
      <Button
        label={t('filters.show', { count: matchCount, total: formatNumber(matchCount) })}
        onPress={saving.runAction}
      />
    </ButtonRow>
  );

  return (
    <>
      <BottomSheet title={t('filters.title')} onDismiss={onDismiss} footer={footer}>
        <ChipGroup
          isMultiple
          title={t('fields.status')}
          options={TICKET_STATUSES.map((value) => ({ value, label: t(`ticketStatus.${value}`) }))}
          value={filter.statuses}
          onChange={(statuses) => changeFilter({ statuses })}
        />
        <ChipGroup
          isMultiple
          title={t('fields.priority')}
          options={buildPriorityOptions(t)}
          value={filter.priorities}
          onChange={(priorities) => changeFilter({ priorities })}
        />
        <ChipGroup
          title={t('fields.assignee')}
          options={[
            { value: 'any', label: t('filters.anyone') },
            { value: 'me', label: t('filters.me') },
            { value: 'unassigned', label: t('words.unassigned') },
            {
              value: COLLEAGUE_OPTION,
              label: colleagueId ? formatMemberName(colleagueId) : t('filters.colleague'),
              icon: faUser,
            },
          ]}
          value={colleagueId ? COLLEAGUE_OPTION : filter.assignee}
          onChange={(assignee) =>
            assignee === COLLEAGUE_OPTION ? setOpenPicker('colleague') : changeFilter({ assignee })
          }
        />
        <OutlinedButton
          label={t('words.customer')}
          valueText={customer?.name}
          placeholder={t('filters.anyCustomer')}
          onPress={() => setOpenPicker('customer')}
          onClear={() => changeFilter({ customerId: null })}
        />
        <UpdatedRangeFields from={filter.from} to={filter.to} onChange={changeFilter} />
        <ChipGroup
          title={t('sort.title')}
          options={buildSortOptions(t)}
          value={filter.sort}
          onChange={(sort) => changeFilter({ sort })}
        />
      </BottomSheet>
      {openPicker === 'colleague' && (
        <MemberPickerSheet
          title={t('fields.assignee')}
          value={colleagueId}
          onSelect={(assignee) => changeFilter({ assignee: assignee === userId ? 'me' : assignee })}
          onDismiss={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'customer' && (
        <CustomerPickerSheet
          value={filter.customerId}
          onSelect={(customerId) => changeFilter({ customerId })}
          onDismiss={() => setOpenPicker(null)}
        />
      )}
    </>
  );
}
