import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@components/atoms/Icon';
import { Text } from '@components/atoms/Text';
import { Touchable } from '@components/atoms/Touchable';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { MAX_DAY_FONT_SCALE } from './DayCell';
import { MonthSheet } from './MonthSheet';

/** An app bar's subtitle that names the selected day's month and opens MonthSheet, which gets its props. */
export function MonthButton(sheetProps) {
  const { t } = useTranslation('visits');
  const { formatMonth } = useFormatters();
  const styles = useStyles(createStyles);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const month = formatMonth(sheetProps.selectedDay);

  return (
    <>
      <Touchable aria-label={t('calendar.open', { month })} onPress={() => setIsSheetOpen(true)} style={styles.button}>
        <Text
          variant="secondary"
          color="onAppBarVariant"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
          style={styles.label}
        >
          {month}
        </Text>
        <Icon icon={faChevronDown} size={11} color="onAppBarVariant" />
      </Touchable>
      {isSheetOpen && <MonthSheet {...sheetProps} onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}

function createStyles({ sizes }) {
  return {
    // The 44 pt target extends over the title, so that the app bar gets no taller.
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'flex-start',
      gap: 6,
      maxWidth: '100%',
      minHeight: sizes.touchTarget,
      marginTop: -20,
      marginBottom: -6,
      paddingTop: 20,
      paddingBottom: 6,
    },
    label: { flexShrink: 1 },
  };
}
