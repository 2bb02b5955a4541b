import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionsSheet } from '@components/organisms/overlays/OptionsSheet';
import { useTheme } from '@context/ThemeContext';
import { TICKET_STATUS_TONES } from '@themes/statusTones';
import { getNextTicketStatuses, TICKET_STATUSES } from '@waydesk/domain';

const DOT_SIZE = 12;

/** Lists the current status, `value`, and those that it can move to. */
export function StatusSheet({ value, ...sheetProps }) {
  const { t } = useTranslation('tickets');
  const nextStatuses = getNextTicketStatuses(value);
  const options = TICKET_STATUSES.filter((status) => status === value || nextStatuses.includes(status)).map(
    (status) => ({
      value: status,
      label: t(`ticketStatus.${status}`),
      description: t(`statusHints.${status}`),
      leading: <StatusDot status={status} />,
    }),
  );

  return <OptionsSheet title={t('fields.status')} options={options} value={value} {...sheetProps} />;
}

function StatusDot({ status }) {
  const { radii, tones } = useTheme();
  const backgroundColor = tones[TICKET_STATUS_TONES[status]].text;
  return <View style={{ width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill, backgroundColor }} />;
}
