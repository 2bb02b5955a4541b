import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useTranslation } from 'react-i18next';
import { Card } from '@components/atoms/Card';
import { Divider } from '@components/atoms/Divider';
import { IconButton } from '@components/atoms/IconButton';
import { useStyles } from '@hooks/layout/useStyles';

/** Buttons for what otherwise takes two fingers. */
export function MapControls({ bottomInset, onCommand }) {
  const { t } = useTranslation('visitDetail');
  const styles = useStyles(createStyles);

  return (
    <Card isPadded={false} style={[styles.controls, { marginBottom: bottomInset }]}>
      <IconButton
        icon={faPlus}
        label={t('map.zoomIn')}
        isRepeatable
        onPress={() => onCommand({ type: 'zoom', step: 1 })}
      />
      <Divider />
      <IconButton
        icon={faMinus}
        label={t('map.zoomOut')}
        isRepeatable
        onPress={() => onCommand({ type: 'zoom', step: -1 })}
      />
      <Divider />
      <IconButton icon={faExpand} label={t('map.recenter')} onPress={() => onCommand({ type: 'recenter' })} />
    </Card>
  );
}

function createStyles({ shadows, spacing }) {
  return { controls: { ...shadows.floating, position: 'absolute', right: spacing.lg, bottom: spacing.lg } };
}
