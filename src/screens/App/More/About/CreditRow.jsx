import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { useTranslation } from 'react-i18next';
import { Icon } from '@components/atoms/Icon';
import { ListRow } from '@components/molecules/ListRow';
import { useServices } from '@context/ServicesContext';
import { useAction } from '@hooks/actions/useAction';

/** Credits the source `name`, and opens its licence at `url` in the browser. */
export function CreditRow({ name, url }) {
  const { t } = useTranslation('more');
  const { externalLinks } = useServices();
  const openLicence = useAction(() => externalLinks.openUrl(url));

  return (
    <ListRow
      role="link"
      title={t(`about.${name}.title`)}
      subtitle={t(`about.${name}.detail`)}
      trailing={<Icon icon={faArrowUpRightFromSquare} size={13} />}
      hasChevron={false}
      onPress={openLicence.runAction}
    />
  );
}
