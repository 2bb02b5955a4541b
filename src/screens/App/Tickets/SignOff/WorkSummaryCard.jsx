import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@components/atoms/Card';
import { Divider } from '@components/atoms/Divider';
import { useWorkSummaryFormatters } from '@hooks/formatting/useWorkSummaryFormatters';
import { useStyles } from '@hooks/layout/useStyles';
import { HintedScrollView } from './HintedScrollView';
import { SummaryLine } from './SummaryLine';
import { WorkSummaryDetails } from './WorkSummaryDetails';

/** With `isScrollable`, the card shrinks to the available height, and its details scroll above the total. */
export function WorkSummaryCard({ workSummary, isScrollable = false }) {
  const { t } = useTranslation('signOff');
  const styles = useStyles(createStyles);
  const { formatAmount } = useWorkSummaryFormatters(workSummary);
  const details = <WorkSummaryDetails workSummary={workSummary} />;

  return (
    <Card isPadded={false} style={isScrollable && styles.shrinkable}>
      {isScrollable ? <HintedScrollView label={t('summary.title')}>{details}</HintedScrollView> : details}
      <Divider />
      <View style={styles.total}>
        <SummaryLine
          variant="cardTitle"
          weight="bold"
          maxFontSizeMultiplier={1.3}
          label={t('summary.totalCosts')}
          value={formatAmount(workSummary.costTotal)}
        />
      </View>
    </Card>
  );
}

function createStyles({ spacing }) {
  return {
    shrinkable: { flexShrink: 1 },
    total: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  };
}
