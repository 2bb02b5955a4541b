import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { useSession } from '@context/SessionContext';
import { useMembers } from '@hooks/records/useMembers';

export function DeskRow({ onPress }) {
  const { t } = useTranslation('more');
  const { desk } = useSession();
  const { data: members = [] } = useMembers();
  const memberCount = members.filter(({ removedAt }) => !removedAt).length;

  return (
    <ListRow
      leading={<IconTile icon={faUsers} />}
      title={desk.name}
      subtitle={memberCount > 0 ? t('team.summary', { count: memberCount }) : t('team.title')}
      numberOfLines={2}
      onPress={onPress}
    />
  );
}
