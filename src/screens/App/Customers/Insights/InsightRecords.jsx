import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@components/atoms/Card';
import { Text } from '@components/atoms/Text';
import { Notice } from '@components/molecules/Notice';
import { WorkItemList } from '@components/organisms/entries/WorkItemList';
import { WorkItemRow } from '@components/organisms/entries/WorkItemRow';
import { RefusedWorkNotice } from '@components/organisms/sync/RefusedWorkNotice';
import { StaleDataNotice } from '@components/organisms/sync/StaleDataNotice';
import { useStyles } from '@hooks/layout/useStyles';
import { useAreInsightsComplete } from '@hooks/records/useInsights';
import { useMembersById } from '@hooks/records/useMembers';

/** An insight's figure, the `rule` that selects its records, and those records. `children` go below the figure. */
export function InsightRecords({ period, figure, rule, items, emptyState, children }) {
  const { t } = useTranslation('customers');
  const styles = useStyles(createStyles);
  const { customerId } = useRoute().params;
  const membersById = useMembersById();
  const isComplete = useAreInsightsComplete();

  const header = (
    <View style={styles.header}>
      {!isComplete && <Notice type="warning" icon={faCloudArrowDown} message={t('insights.incomplete')} />}
      <StaleDataNotice />
      <RefusedWorkNotice isInTotals={(item) => item.customerId === customerId} />
      <Card style={styles.card}>
        <Text variant="secondary" weight="medium" color="onSurfaceVariant">
          {period}
        </Text>
        <Text variant="title" isTabular maxFontSizeMultiplier={1.4}>
          {figure}
        </Text>
        {children}
        <Text variant="secondary" color="onSurfaceSubtle">
          {rule}
        </Text>
      </Card>
    </View>
  );

  return (
    <WorkItemList
      items={items}
      renderWorkItem={(item) => <WorkItemRow item={item} memberName={membersById.get(item.userId)?.displayName} />}
      header={header}
      emptyState={isComplete && emptyState}
    />
  );
}

function createStyles({ spacing }) {
  return { header: { gap: spacing.md }, card: { gap: 6 } };
}
