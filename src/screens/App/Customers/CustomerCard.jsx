import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findMatchingDetails } from '@calculations/searchMatches';
import { Avatar } from '@components/atoms/Avatar';
import { Card } from '@components/atoms/Card';
import { Chip } from '@components/atoms/Chip';
import { IconLabel } from '@components/atoms/IconLabel';
import { Text } from '@components/atoms/Text';
import { PositionChip } from '@components/molecules/PositionChip';
import { describeDetail, highlightMatches, MatchingDetails } from '@components/molecules/SearchMatches';
import { SyncMark } from '@components/molecules/StatusChips';
import { useRecordNavigation } from '@hooks/actions/useRecordNavigation';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { useCustomerPrefetch } from './useCustomerPrefetch';

// Enough to keep a match at the end of an address in view on a narrow phone.
const MATCHING_ADDRESS_LINE_COUNT = 4;

export function CustomerCard({ row: { customer, details, openTicketCount, mark }, query }) {
  const { t } = useTranslation('customers');
  const { formatNumber } = useFormatters();
  const styles = useStyles(createStyles);
  const { openCustomer } = useRecordNavigation();
  const prefetchCustomer = useCustomerPrefetch();
  const matchingDetails = findMatchingDetails(details, [customer.name, customer.address], query);
  const addressLabel = highlightMatches(customer.address, query);
  const labelParts = [
    customer.name,
    customer.address,
    mark && t(`input:search.${mark}`),
    ...matchingDetails.map((detail) => describeDetail(detail, query)),
    openTicketCount > 0 && t('list.openTickets', { count: openTicketCount }),
    customer.syncState && t(`syncState.${customer.syncState}`),
  ];

  return (
    <Card
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPressIn={() => prefetchCustomer(customer.id)}
      onPress={() => openCustomer(customer.id)}
      style={styles.card}
    >
      <Avatar name={customer.name} shape="square" size={44} />
      <View style={styles.texts}>
        {mark && <PositionChip mark={mark} />}
        <Text variant="cardTitle" numberOfLines={2}>
          {highlightMatches(customer.name, query)}
        </Text>
        {Boolean(customer.address) && (
          <IconLabel
            icon={faLocationDot}
            label={addressLabel}
            numberOfLines={addressLabel === customer.address ? 1 : MATCHING_ADDRESS_LINE_COUNT}
          />
        )}
        <MatchingDetails details={matchingDetails} query={query} />
      </View>
      {Boolean(openTicketCount > 0 || customer.syncState) && (
        <View style={styles.marks}>
          {openTicketCount > 0 && (
            <Chip
              tone="blue"
              label={t('list.open', { count: openTicketCount, total: formatNumber(openTicketCount) })}
            />
          )}
          <SyncMark syncState={customer.syncState} />
        </View>
      )}
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: 14,
      paddingVertical: spacing.md,
    },
    texts: { flex: 1, gap: 2 },
    marks: { alignItems: 'flex-end', gap: spacing.xs, maxWidth: '40%' },
  };
}
