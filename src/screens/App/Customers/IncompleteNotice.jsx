import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { useTranslation } from 'react-i18next';

import { Notice } from '@components/molecules/Notice';
import { useTheme } from '@context/ThemeContext';

/** The header of a list whose records are still being downloaded. */
export function IncompleteNotice() {
  const { t } = useTranslation('customers');
  const { spacing } = useTheme();
  return (
    <Notice
      type="neutral"
      icon={faCloudArrowDown}
      message={t('list.downloading')}
      style={{ marginBottom: spacing.md }}
    />
  );
}
