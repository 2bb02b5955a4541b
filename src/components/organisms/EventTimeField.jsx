import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clampEventTime } from '@calculations/visitTimes';
import { Button } from '@components/atoms/Button';
import { useNow } from '@hooks/device/useNow';
import { DateTimeField } from './forms/DateTimeField';

const CLOCK_INTERVAL_MS = 10_000;

/** Returns the time that the form's `occurredAt` stands for: the chosen one, or else the running current time. */
export function useEventTime(visit) {
  const { values } = useFormikContext();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  return clampEventTime(visit, values.occurredAt ? Date.parse(values.occurredAt) : nowMs);
}

/** The time of a visit's next step, in the form value `occurredAt`. That is null until the user chooses a time. */
export function EventTimeField({ label, hint, eventTime }) {
  const { t } = useTranslation('visitDetail');
  const { values, setFieldValue } = useFormikContext();

  return (
    <View>
      <DateTimeField name="occurredAt" label={label} hint={hint} fallbackValue={eventTime} />
      {Boolean(values.occurredAt) && (
        <Button
          variant="text"
          size="small"
          label={t('eventTime.useNow')}
          onPress={() => setFieldValue('occurredAt', null)}
          style={styles.reset}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ reset: { alignSelf: 'flex-start', marginBottom: -8 } });
