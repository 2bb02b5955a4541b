import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@context/ThemeContext';
import { Notice } from './Notice';

/** The header of a list whose records are still being downloaded. */
export function IncompleteListNotice() {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  return (
    <Notice
      type="neutral"
      icon={faCloudArrowDown}
      message={t('states.incompleteList')}
      style={{ marginBottom: spacing.md }}
    />
  );
}
