import { faArrowRightFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowRightFromBracket';
import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { useTheme } from '@context/ThemeContext';
import { useLeaveDesk } from '@hooks/session/useLeaveDesk';

export function AccountRows() {
  const { t } = useTranslation('more');
  const { colors } = useTheme();
  const { signOut, disconnect, isDisconnecting } = useLeaveDesk();

  return (
    <RowGroup>
      <ListRow
        icon={faLinkSlash}
        title={t('disconnect.title')}
        titleColor="error"
        trailing={isDisconnecting && <ActivityIndicator aria-hidden color={colors.error} />}
        hasChevron={false}
        aria-busy={isDisconnecting}
        onPress={disconnect.runAction}
      />
      <ListRow
        icon={faArrowRightFromBracket}
        title={t('signOut.title')}
        titleColor="error"
        hasChevron={false}
        onPress={signOut.runAction}
      />
    </RowGroup>
  );
}
