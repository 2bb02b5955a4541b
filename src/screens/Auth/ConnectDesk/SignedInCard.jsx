import { useTranslation } from 'react-i18next';
import { Avatar } from '@components/atoms/Avatar';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { useSession } from '@context/SessionContext';
import { formatEmail } from '@formatters/display/emailText';

export function SignedInCard() {
  const { t } = useTranslation('auth');
  const { user } = useSession();

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={user.displayName} />}
        label={t('connectDesk.signedInAs')}
        title={formatEmail(user.email)}
      />
    </RowGroup>
  );
}
