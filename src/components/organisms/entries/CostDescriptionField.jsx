import { useFormikContext } from 'formik';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { suggestPriceItems } from '@calculations/priceSuggestions';
import { Text } from '@components/atoms/Text';
import { ListRow } from '@components/molecules/ListRow';
import { RowGroup } from '@components/molecules/RowGroup';
import { highlightMatches } from '@components/molecules/SearchMatches';
import { TextField } from '@components/molecules/TextField';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useSearch } from '@hooks/forms/useSearch';
import { useStyles } from '@hooks/layout/useStyles';
import { usePriceRows } from '@hooks/records/usePriceItems';

/** The form value `description`, with suggestions from the price list. Choosing one also sets `unitPrice`. */
export function CostDescriptionField({ isNewCost, currency, onSubmitEditing }) {
  const { t } = useTranslation('entries');
  const { formatDecimalInput, formatMoney } = useFormatters();
  const styles = useStyles(createStyles);
  const { values, setValues } = useFormikContext();
  const { data: rows } = usePriceRows();
  const { query, setSearchText } = useSearch(rows);
  const [isSuggesting, setIsSuggesting] = useState(isNewCost);
  const { priceItems, omittedCount } = useMemo(() => suggestPriceItems(rows ?? [], query), [rows, query]);

  function searchPriceList(text) {
    setSearchText(text);
    setIsSuggesting(true);
  }

  function selectPriceItem({ description, unitPrice }) {
    setValues({ ...values, description, unitPrice: formatDecimalInput(unitPrice) });
    setIsSuggesting(false);
    Keyboard.dismiss();
  }

  function renderPriceItem(priceItem) {
    const price = formatMoney(priceItem.unitPrice, currency);
    return (
      <ListRow
        key={priceItem.id}
        aria-label={`${priceItem.description}, ${price}`}
        title={highlightMatches(priceItem.description, query)}
        numberOfLines={2}
        status={
          <Text weight="semibold" color="primary" isTabular>
            {price}
          </Text>
        }
        hasChevron={false}
        onPress={() => selectPriceItem(priceItem)}
      />
    );
  }

  return (
    <View style={styles.field}>
      <TextField
        name="description"
        label={t('cost.description')}
        placeholder={t(rows?.length > 0 ? 'cost.searchPlaceholder' : 'cost.descriptionPlaceholder')}
        lineCount={2}
        autoFocus={isNewCost}
        enterKeyHint="next"
        submitBehavior="submit"
        onValueChange={searchPriceList}
        onSubmitEditing={onSubmitEditing}
      />
      {isSuggesting && priceItems.length > 0 && (
        <RowGroup role="group" aria-label={t('cost.priceList')}>
          {priceItems.map(renderPriceItem)}
          {omittedCount > 0 && (
            <Text variant="secondary" color="onSurfaceSubtle" style={styles.omitted}>
              {t('cost.moreMatches', { count: omittedCount })}
            </Text>
          )}
        </RowGroup>
      )}
    </View>
  );
}

function createStyles({ spacing }) {
  return { field: { gap: spacing.sm }, omitted: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm } };
}
