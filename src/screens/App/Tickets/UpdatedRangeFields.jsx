import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SectionHeader } from '@components/molecules/SectionHeader';
import { DayInput } from '@components/organisms/forms/DayInput';
import { useStyles } from '@hooks/layout/useStyles';

const MIN_FIELD_WIDTH = 168;

/** `from` and `to` are `YYYY-MM-DD` or null. A day that would reverse the range moves the other end with it. */
export function UpdatedRangeFields({ from, to, onChange }) {
  const { t } = useTranslation('tickets');
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale, maxWidth: '100%' };
  const inputProps = { isClearable: true, placeholder: t('filters.anyDay'), style: fieldStyle };

  function changeFirstDay(day) {
    onChange({ from: day, to: day && to && to < day ? day : to });
  }

  function changeLastDay(day) {
    onChange({ from: day && from && from > day ? day : from, to: day });
  }

  return (
    <>
      <SectionHeader title={t('filters.updated')} />
      <View style={styles.fields}>
        <DayInput label={t('filters.from')} day={from} onChange={changeFirstDay} {...inputProps} />
        <DayInput label={t('filters.to')} day={to} onChange={changeLastDay} {...inputProps} />
      </View>
    </>
  );
}

function createStyles({ spacing }) {
  return {
    fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  };
}
