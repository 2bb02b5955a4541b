import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/atoms/IconButton';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { useServices } from '@context/ServicesContext';
import { useSession } from '@context/SessionContext';
import { showToast } from '@hooks/toast';
import { useAction } from '@hooks/useAction';

export function DeskCard() {
  const { t } = useTranslation('more');
  const { clipboard } = useServices();
  const { desk } = useSession();
  const copyIdentifier = useAction(async () => {
    await clipboard.copyText(desk.identifier);
    showToast({ message: t('team.identifierCopied') });
  });

  return (
    <RowGroup>
      <ListRow label={t('team.desk')} title={desk.name} />
      <ListRow
        label={t('auth:connectDesk.identifier')}
        title={desk.identifier}
        actions={
          <IconButton variant="text" icon={faCopy} label={t('team.copyIdentifier')} onPress={copyIdentifier.run} />
        }
      />
    </RowGroup>
  );
}
