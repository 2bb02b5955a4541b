import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { ListRow } from '@components/molecules/ListRow';
import { formatEmail } from '@formatters/display/emailText';
import { useAction } from '@hooks/actions/useAction';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';

const WAITING = { icon: faClock, textColor: 'onSurfaceSubtle' };
const FAILED = { icon: faCircleExclamation, iconColor: 'error', textColor: 'error' };
const APPEARANCES = {
  unsent: WAITING,
  queued: WAITING,
  sent: { icon: faCircleCheck, iconColor: 'green', textColor: 'onSurfaceSubtle' },
  failed: FAILED,
  refused: FAILED,
};

export function RecipientRow({ state, onSendAgain }) {
  const { t } = useTranslation('reportMail');
  const { formatDateTime } = useFormatters();
  const styles = useStyles(createStyles);
  const { runAction: sendAgain } = useAction(onSendAgain);
  const { recipient, status, failureReason, sentAt } = state;
  const { icon, iconColor, textColor } = APPEARANCES[status];
  const canSendAgain = status === 'sent' || (status === 'failed' && failureReason !== 'invalid_address');
  const statusText =
    status === 'failed'
      ? t([`failure.${failureReason}`, 'failure.unknown'])
      : t(`status.${status}`, { time: sentAt && formatDateTime(sentAt) });

  return (
    <ListRow leading={<Icon icon={icon} color={iconColor} style={styles.icon} />} title={formatEmail(recipient)}>
      <Text variant="secondary" color={textColor} aria-live="polite">
        {statusText}
      </Text>
      {canSendAgain && (
        <Button
          variant={status === 'failed' ? 'tonal' : 'text'}
          size="small"
          label={t('sendAgain')}
          aria-label={t('sendAgainTo', { recipient })}
          onPress={sendAgain}
          style={status === 'failed' ? styles.tonalButton : styles.textButton}
        />
      )}
    </ListRow>
  );
}

function createStyles({ spacing }) {
  return {
    icon: { width: 20, alignItems: 'center', alignSelf: 'flex-start', marginTop: 3 },
    tonalButton: { alignSelf: 'flex-start', marginTop: spacing.sm },
    // The negative margins align the label with the texts, and keep the 44 pt target from adding blank space.
    textButton: { alignSelf: 'flex-start', marginLeft: -spacing.md, marginTop: -spacing.xs, marginBottom: -10 },
  };
}
