import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { object, string } from 'yup';
import { Button } from '@components/atoms/Button';
import { ButtonRow } from '@components/molecules/ButtonRow';
import { Notice } from '@components/molecules/Notice';
import { TextField } from '@components/molecules/TextField';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { useServices } from '@context/ServicesContext';
import { formatCoordinates, parseCoordinates } from '@formatters/input/coordinateInput';
import { createMessage } from '@formatters/input/inputSchemas';
import { useAction } from '@hooks/actions/useAction';
import { useFormField } from '@hooks/forms/useFormField';
import { useStyles } from '@hooks/layout/useStyles';
import { SiteMap } from '@map/SiteMap';
import { isSamePin } from '@waydesk/domain';
import { useCurrentPosition } from './useCurrentPosition';

const MAP_HEIGHT_FRACTION = 0.4;

const pinSchema = object({
  coordinates: string().test('coordinates', (text, { createError }) => {
    const { errorCode } = parseCoordinates(text ?? '');
    return !errorCode || createError({ message: createMessage(`visits:pin.${errorCode}`) });
  }),
});

/** Calls `onChange` with `{ lat, lng }`, or with null when the pin is removed. */
export function PinSheet({ pin, lastPin, address, onChange, onDismiss }) {
  const { t } = useTranslation('visits');

  function removePin() {
    onChange(null);
    onDismiss();
  }

  return (
    <FormSheet
      title={t('pin.title')}
      initialValues={{ coordinates: pin ? formatCoordinates(pin) : '' }}
      validationSchema={pinSchema}
      submitLabel={t('pin.save')}
      onSubmit={({ coordinates }) => onChange(parseCoordinates(coordinates).pin)}
      onDismiss={onDismiss}
    >
      <PinInputs lastPin={lastPin} address={address} onRemove={pin ? removePin : undefined} />
    </FormSheet>
  );
}

// The text is the one source of the pin: the map and the buttons write to it.
function PinInputs({ lastPin, address, onRemove }) {
  const { t } = useTranslation('visits');
  const { externalLinks } = useServices();
  const { height: windowHeight } = useWindowDimensions();
  const styles = useStyles(createStyles);
  const field = useFormField('coordinates');
  const { pin = null } = parseCoordinates(field.value);
  const { requestPosition, isLocating, problem } = useCurrentPosition(setPin);
  const openSettings = useAction(() => externalLinks.openSettings());

  function setPin(nextPin) {
    field.setValue(formatCoordinates(nextPin));
  }

  return (
    <>
      <TextField
        name="coordinates"
        label={t('pin.coordinates')}
        placeholder={t('pin.placeholder')}
        keyboardType="numbers-and-punctuation"
        enterKeyHint="done"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
      />
      {problem && (
        <Notice
          type="warning"
          message={t(`pin.${problem}`)}
          actionLabel={t('actions.openSettings')}
          onAction={problem === 'unavailable' ? undefined : openSettings.runAction}
        />
      )}
      <View style={[styles.map, { height: windowHeight * MAP_HEIGHT_FRACTION }]}>
        <SiteMap pin={pin} address={address} onPinChange={setPin} />
      </View>
      <ButtonRow>
        <Button
          variant="tonal"
          size="small"
          icon={faLocationCrosshairs}
          label={t('pin.useMyLocation')}
          isLoading={isLocating}
          onPress={requestPosition}
        />
        {lastPin && !isSamePin(pin, lastPin) && (
          <Button
            variant="tonal"
            size="small"
            icon={faClockRotateLeft}
            label={t('pin.useLastVisit')}
            onPress={() => setPin(lastPin)}
          />
        )}
        {onRemove && <Button variant="tonal" size="small" icon={faXmark} label={t('pin.remove')} onPress={onRemove} />}
      </ButtonRow>
    </>
  );
}

function createStyles({ colors, radii }) {
  return { map: { overflow: 'hidden', borderWidth: 1, borderColor: colors.outlineVariant, borderRadius: radii.card } };
}
