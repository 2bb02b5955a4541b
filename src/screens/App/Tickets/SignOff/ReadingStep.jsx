import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@components/atoms/Button';
import { Screen } from '@components/organisms/Screen';
import { StepCounter } from './StepCounter';
import { SummaryNote } from './Summary/SummaryNote';
import { WorkSummaryList } from './Summary/WorkSummaryList';

const ICON_AFTER_LABEL = { flexDirection: 'row-reverse' };

export function ReadingStep({ workSummary, onContinue }) {
  const { t } = useTranslation('signOff');
  const navigation = useNavigation();

  // The viewer shows only the photos that it is given, and leads nowhere but back.
  function openPhoto(viewerParams) {
    navigation.navigate('PhotoViewer', viewerParams);
  }

  return (
    <Screen
      variant="close"
      title={t('summary.title')}
      actions={<StepCounter number={1} />}
      hasOfflineStrip={false}
      footer={<Button icon={faArrowRight} label={t('continue')} onPress={onContinue} style={ICON_AFTER_LABEL} />}
    >
      <WorkSummaryList
        workSummary={workSummary}
        renderNote={({ note }) => <SummaryNote note={note} onOpenPhoto={openPhoto} />}
      />
    </Screen>
  );
}
