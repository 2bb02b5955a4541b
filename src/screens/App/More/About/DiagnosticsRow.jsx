import { faStethoscope } from '@fortawesome/free-solid-svg-icons/faStethoscope';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { IconTile } from '@components/atoms/IconTile';
import { ListRow } from '@components/molecules/ListRow';
import { useTheme } from '@context/ThemeContext';
import { useAction } from '@hooks/actions/useAction';
import { useShareDiagnostics } from '@hooks/sync/useDiagnostics';

export function DiagnosticsRow() {
  const { t } = useTranslation('more');
  const { colors } = useTheme();
  const share = useAction(useShareDiagnostics());

  return (
    <ListRow
      leading={<IconTile icon={faStethoscope} />}
      title={t('about.diagnostics.title')}
      subtitle={t('about.diagnostics.detail')}
      trailing={share.isRunning && <ActivityIndicator color={colors.primary} aria-label={t('states.loading')} />}
      hasChevron={!share.isRunning}
      onPress={() => share.runAction()}
    />
  );
}
