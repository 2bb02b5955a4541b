import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@components/atoms/Avatar';
import { Chip } from '@components/atoms/Chip';
import { IconButton } from '@components/atoms/IconButton';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { useSession } from '@context/SessionContext';
import { formatEmail } from '@formatters/display/emailText';
import { useContactLinks } from '@hooks/device/useContactLinks';
import { isManager } from '@waydesk/domain';

export function MemberCard({ member }) {
  const { t } = useTranslation('more');
  const { composeEmail } = useContactLinks();
  const { user } = useSession();

  const isCurrentUser = member.userId === user.id;

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={member.displayName} size={44} />}
        title={member.displayName}
        subtitle={formatEmail(member.email)}
        actions={
          !isCurrentUser && (
            <IconButton
              variant="tonal"
              icon={faEnvelope}
              label={t('team.email', { name: member.displayName })}
              onPress={() => composeEmail(member.email)}
            />
          )
        }
      >
        <View style={styles.chips}>
          <Chip label={t(`role.${member.role}`)} tone={isManager(member) ? 'violet' : 'primary'} />
          {isCurrentUser && <Chip label={t('words.you')} />}
        </View>
      </ListRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 } });
