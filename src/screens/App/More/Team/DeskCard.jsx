import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@components/atoms/IconButton';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { useSession } from '@context/SessionContext';
import { useCopyText } from '@hooks/device/useCopyText';

export function DeskCard() {
  const { t } = useTranslation('more');
  const { desk } = useSession();
  const copyIdentifier = useCopyText(desk.identifier, t('team.identifierCopied'));

  return (
    <RowGroup>
      <ListRow label={t('team.desk')} title={desk.name} />
      <ListRow
        label={t('auth:connectDesk.identifier')}
        title={desk.identifier}
        actions={
          <IconButton
            variant="text"
            icon={faCopy}
            label={t('team.copyIdentifier')}
            onPress={copyIdentifier.runAction}
          />
        }
      />
    </RowGroup>
  );
}
