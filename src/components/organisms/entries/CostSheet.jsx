import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';
import { Text } from '@components/atoms/Text';
import { DecimalField } from '@components/molecules/DecimalField';
import { ClosedTicketNotice } from '@components/organisms/ClosedTicketNotice';
import { ConcurrentChanges } from '@components/organisms/forms/ConcurrentChanges';
import { DeleteButton } from '@components/organisms/forms/DeleteButton';
import { FormSheet } from '@components/organisms/forms/FormSheet';
import { useSession } from '@context/SessionContext';
import { createDecimalSchema, createTextSchema } from '@formatters/input/inputSchemas';
import { showToast } from '@hooks/actions/toast';
import { useFormatters } from '@hooks/formatting/useFormatters';
import { useRecordEdit } from '@hooks/forms/useRecordEdit';
import { useStyles } from '@hooks/layout/useStyles';
import { useCostCommands } from '@hooks/records/useCosts';
import { calculateCostTotal, LIMITS } from '@waydesk/domain';
import { CostDescriptionField } from './CostDescriptionField';

const EDITED_FIELDS = ['description', 'quantity', 'unitPrice'];

const amountsSchema = object({
  quantity: createDecimalSchema(LIMITS.quantity),
  unitPrice: createDecimalSchema(LIMITS.unitPrice),
});

const costSchema = amountsSchema.shape({
  description: createTextSchema({ ...LIMITS.costDescription, requiredKey: 'entries:cost.descriptionRequired' }),
});

/** Adds a cost to a visit or ticket, or edits `cost`. It is open while it is mounted. */
export function CostSheet({ ticketId, visitId, cost, onDismiss }) {
  const { t } = useTranslation('entries');
  const { formatCostTotal, formatDecimalInput } = useFormatters();
  const { currency } = useSession().desk;
  const styles = useStyles(createStyles);
  const { createCost, updateCost, deleteCost } = useCostCommands();
  const edit = useRecordEdit('costs', cost, EDITED_FIELDS);
  const quantityRef = useRef(null);
  const unitPriceRef = useRef(null);

  const initialValues = {
    description: cost?.description ?? '',
    quantity: formatDecimalInput(cost?.quantity ?? 1),
    unitPrice: formatDecimalInput(cost?.unitPrice),
  };

  async function saveCost(values) {
    const result = await (cost ? edit.saveEdit(values, updateCost) : createCost({ ticketId, visitId }, values));
    if (result) showToast({ message: t('cost.saved') });
    return result;
  }

  async function deleteAndDismiss() {
    await deleteCost(cost);
    onDismiss();
    showToast({ message: t('cost.deleted') });
  }

  return (
    <FormSheet
      title={t(cost ? 'cost.edit' : 'cost.add')}
      initialValues={initialValues}
      validationSchema={costSchema}
      submitLabel={t('cost.save')}
      onSubmit={saveCost}
      onDismiss={onDismiss}
    >
      {(form) => (
        <>
          <ClosedTicketNotice ticketId={cost?.visitId ? null : ticketId} />
          <ConcurrentChanges edit={edit} />
          <CostDescriptionField
            isNewCost={!cost}
            currency={currency}
            onSubmitEditing={() => quantityRef.current.focus()}
          />
          <View style={styles.amounts}>
            <DecimalField
              ref={quantityRef}
              name="quantity"
              label={t('cost.quantity')}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => unitPriceRef.current.focus()}
              style={styles.quantity}
            />
            <DecimalField
              ref={unitPriceRef}
              name="unitPrice"
              label={t('cost.unitPrice')}
              suffix={currency}
              enterKeyHint="done"
              style={styles.unitPrice}
            />
          </View>
          <LiveTotal values={form.values} currency={currency} />
          {cost && (
            <DeleteButton
              label={t('cost.delete')}
              confirmTitle={t('cost.deleteTitle')}
              confirmMessage={`${cost.description} · ${formatCostTotal(cost.total, currency)}`}
              onDelete={deleteAndDismiss}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}

function LiveTotal({ values, currency }) {
  const { t } = useTranslation('entries');
  const { decimalSeparator, formatCostTotal } = useFormatters();
  const styles = useStyles(createStyles);
  const isValid = amountsSchema.isValidSync(values, { context: { decimalSeparator } });

  return (
    <View accessible aria-live="polite" style={styles.total}>
      <Text weight="medium" color="primary">
        {t('cost.total')}
      </Text>
      <Text variant="heading" color="primary" isTabular style={styles.totalAmount}>
        {isValid ? formatCostTotal(calculateCostTotal(amountsSchema.cast(values)), currency) : '–'}
      </Text>
    </View>
  );
}

function createStyles({ colors, radii, spacing }) {
  return {
    amounts: { flexDirection: 'row', gap: spacing.sm },
    quantity: { flex: 2 },
    unitPrice: { flex: 3 },
    total: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.input,
      backgroundColor: colors.primaryContainer,
    },
    totalAmount: { flexShrink: 1 },
  };
}
