import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@components/atoms/ProgressBar';

const NEARLY_USED_FRACTION = 0.9;

/** The used share of a contract that has included hours. */
export function ContractProgress({ contractHours: { contract, hours, overrunHours } }) {
  const { t } = useTranslation('customers');
  const usedFraction = hours === 0 ? 0 : hours / contract.includedHours;
  const toneWithinLimit = usedFraction >= NEARLY_USED_FRACTION ? 'amber' : 'primary';

  return (
    <ProgressBar
      progress={usedFraction}
      label={t('insights.contractHours')}
      tone={overrunHours > 0 ? 'red' : toneWithinLimit}
    />
  );
}
