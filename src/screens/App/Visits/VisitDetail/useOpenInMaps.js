import { getVisitPin } from '@calculations/sitePin';
import { useServices } from '@context/ServicesContext';
import { useAction } from '@hooks/actions/useAction';

/** Returns the function that hands the site to the phone's maps app, or null without an address or a pin. */
export function useOpenInMaps(visit) {
  const { externalLinks } = useServices();
  const { address, lat, lng } = visit;
  const openInMaps = useAction(() => externalLinks.openInMaps({ address, lat, lng }));
  return address || getVisitPin(visit) ? openInMaps.runAction : null;
}
