import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@components/atoms/Card';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { useNotificationFormatters } from '@hooks/formatting/useNotificationFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { useOwnUnseenNotifications } from '@hooks/records/useNotifications';
import { useStartupSnapshot } from '@hooks/records/useStartupSnapshot';

/** Leads to the changes that the user has not seen. Without any it renders nothing. */
export function DayChangesCard({ style }) {
  const { t } = useTranslation('changes');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { formatSummary } = useNotificationFormatters();
  const startupSnapshot = useStartupSnapshot();
  const { data: notifications = startupSnapshot?.unseenNotifications } = useOwnUnseenNotifications();

  if (!notifications?.length) return null;
  const title = t('count', { count: notifications.length });
  const summary = formatSummary(notifications);

  return (
    <Card
      fillTone="teal"
      aria-label={title}
      accessibilityHint={summary}
      onPress={() => navigation.navigate('DayChanges')}
      style={[styles.card, style]}
    >
      <Icon icon={faBell} size={16} color="teal" />
      <View style={styles.texts}>
        <Text weight="semibold" color="teal">
          {title}
        </Text>
        <Text variant="secondary" color="teal" numberOfLines={2}>
          {summary}
        </Text>
      </View>
      <Icon icon={faChevronRight} size={14} color="teal" />
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
    texts: { flex: 1 },
  };
}
