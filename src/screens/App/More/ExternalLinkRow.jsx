import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { Icon } from '@components/atoms/Icon';
import { ListRow } from '@components/molecules/ListRow';
import { useServices } from '@context/ServicesContext';
import { useAction } from '@hooks/actions/useAction';

/** A ListRow that opens `url` in the browser. */
export function ExternalLinkRow({ url, ...rowProps }) {
  const { externalLinks } = useServices();
  const openLink = useAction(() => externalLinks.openUrl(url));

  return (
    <ListRow
      role="link"
      trailing={<Icon icon={faArrowUpRightFromSquare} size={13} />}
      hasChevron={false}
      onPress={openLink.runAction}
      {...rowProps}
    />
  );
}
