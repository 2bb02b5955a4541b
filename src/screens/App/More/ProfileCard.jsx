import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@components/atoms/Avatar';
import { Card } from '@components/atoms/Card';
import { Chip } from '@components/atoms/Chip';
import { IconButton } from '@components/atoms/IconButton';
import { Text } from '@components/atoms/Text';
import { SyncChip } from '@components/molecules/StatusChips';
import { formatEmail } from '@formatters/display/emailText';
import { useStyles } from '@hooks/layout/useStyles';
import { useCurrentMember } from '@hooks/records/useMembers';
import { useIsDownloaded } from '@hooks/sync/useSyncStatus';
import { DisplayNameSheet } from './DisplayNameSheet';

export function ProfileCard() {
  const { t } = useTranslation('more');
  const styles = useStyles(createStyles);
  const member = useCurrentMember();
  const canEdit = useIsDownloaded(['members']);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card style={styles.card}>
      <Avatar name={member.displayName} size={56} />
      <View style={styles.texts}>
        <Text variant="barTitle" numberOfLines={3}>
          {member.displayName}
        </Text>
        <Text variant="secondary" color="onSurfaceSubtle">
          {formatEmail(member.email)}
        </Text>
        <View style={styles.chips}>
          <Chip label={t(`role.${member.role}`)} tone="primary" />
          <SyncChip syncState={member.syncState} />
        </View>
      </View>
      {canEdit && (
        <IconButton variant="tonal" icon={faPen} label={t('profile.edit')} onPress={() => setIsEditing(true)} />
      )}
      {isEditing && <DisplayNameSheet member={member} onDismiss={() => setIsEditing(false)} />}
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    texts: { flex: 1 },
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
  };
}
