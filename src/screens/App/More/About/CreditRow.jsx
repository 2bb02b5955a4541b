import { useTranslation } from 'react-i18next';
import { ExternalLinkRow } from '../ExternalLinkRow';

/** Credits the source `name`, and opens its licence at `url` in the browser. */
export function CreditRow({ name, url }) {
  const { t } = useTranslation('more');
  return <ExternalLinkRow url={url} title={t(`about.${name}.title`)} subtitle={t(`about.${name}.detail`)} />;
}
