import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@components/atoms/Text';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { SkeletonList } from '@components/molecules/SkeletonList';
import { List } from '@components/organisms/List';
import { QueryState } from '@components/organisms/QueryState';
import { Screen } from '@components/organisms/Screen';
import { useStyles } from '@hooks/layout/useStyles';
import { useCurrentMember, useMembers } from '@hooks/records/useMembers';
import { useSyncNow } from '@hooks/sync/useSyncStatus';
import { isManager } from '@waydesk/domain';
import { DashboardCard } from './DashboardCard';
import { DeskCard } from './DeskCard';
import { MemberCard } from './MemberCard';

export function TeamScreen() {
  const { t } = useTranslation('more');
  const membersQuery = useMembers();

  return (
    <Screen title={t('team.title')}>
      <QueryState query={membersQuery}>
        {(members) => <TeamList members={members.filter(({ removedAt }) => !removedAt)} />}
      </QueryState>
    </Screen>
  );
}

function TeamList({ members }) {
  const { t } = useTranslation('more');
  const styles = useStyles(createStyles);
  const syncNow = useSyncNow();
  const canManageTeam = isManager(useCurrentMember());

  // The user is a member, so an empty list means that it has not been downloaded yet.
  if (members.length === 0) return <SkeletonList />;
  return (
    <List
      data={members}
      renderItem={({ item }) => <MemberCard member={item} />}
      onRefresh={syncNow}
      header={
        <View style={styles.header}>
          <DeskCard />
          {canManageTeam && <DashboardCard />}
          <SectionHeader title={t('team.members')} detail={String(members.length)} />
        </View>
      }
      ListFooterComponent={
        !canManageTeam && (
          <Text variant="secondary" color="onSurfaceSubtle" style={styles.footer}>
            {t('team.help')}
          </Text>
        )
      }
    />
  );
}

function createStyles({ spacing }) {
  return {
    header: { gap: spacing.md, marginBottom: spacing.md },
    footer: { marginTop: spacing.md, paddingHorizontal: 2 },
  };
}
