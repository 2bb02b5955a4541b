import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@components/atoms/Text';
import { useNow } from '@hooks/device/useNow';
import { useFormatters } from '@hooks/formatting/useFormatters';

// The heading is fixed, so it must leave room for the tabs at large text sizes.
const MAX_FONT_SCALE = 1.2;

export function TicketHeading({ ticket, customerName }) {
  const { t } = useTranslation('tickets');
  const { formatRelativeTime } = useFormatters();
  const openedText = t('detail.opened', { time: formatRelativeTime(ticket.createdAt, useNow()) });
  const detailProps = { variant: 'secondary', color: 'onAppBarVariant', maxFontSizeMultiplier: MAX_FONT_SCALE };

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading" color="onAppBar" numberOfLines={3} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {ticket.title}
      </Text>
      <View style={styles.details}>
        <Text {...detailProps} numberOfLines={1} style={styles.customerName}>
          {customerName}
        </Text>
        <Text {...detailProps} style={styles.openedText}>
          {customerName ? ` · ${openedText}` : openedText}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, marginTop: -2 },
  details: { flexDirection: 'row' },
  customerName: { flexShrink: 1 },
  openedText: { flexShrink: 0 },
});
