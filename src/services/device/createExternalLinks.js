import { Linking, Platform } from 'react-native';

/** @returns {import('./interfaces').ExternalLinks} */
export function createExternalLinks() {
  let hasTakenLaunchUrl = false;

  // The system reports the same URL for as long as the app runs.
  async function takeLaunchUrl() {
    if (hasTakenLaunchUrl) return null;
    hasTakenLaunchUrl = true;
    return Linking.getInitialURL();
  }

  function subscribeToUrls(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  }

  return {
    takeLaunchUrl,
    subscribeToUrls,
    openSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
    callPhone: (dialString) => Linking.openURL(`tel:${dialString.replace(/#/g, '%23')}`),
    composeEmail: (address) => Linking.openURL(`mailto:${encodeURIComponent(address.trim()).replace('%40', '@')}`),
    openInMaps: (destination) => Linking.openURL(buildMapsUrl(destination)),
  };
}

function buildMapsUrl({ address, lat, lng }) {
  const hasPin = Number.isFinite(lat) && Number.isFinite(lng);
  const destination = hasPin ? `${lat},${lng}` : encodeURIComponent(address);
  return Platform.OS === 'ios' ? `maps://?daddr=${destination}` : `geo:0,0?q=${destination}`;
}
