import { Linking, Platform } from 'react-native';

/** @returns {import('./interfaces').ExternalLinks} */
export function createExternalLinks() {
  return {
    openSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
    callPhone: (phoneNumber) => Linking.openURL(buildPhoneUrl(phoneNumber)),
    composeEmail: (address) => Linking.openURL(`mailto:${encodeURIComponent(address.trim()).replace('%40', '@')}`),
    openInMaps: (destination) => Linking.openURL(buildMapsUrl(destination)),
  };
}

function buildPhoneUrl(phoneNumber) {
  const dialString = phoneNumber
    // The trunk prefix in "+44 (0)20…" is not dialled after a country code.
    .replace(/^(\s*\+\d+\s*)\(0\)/, '$1')
    // A comma makes the dialler pause before it sends the extension.
    .replace(/(?:ext(?:ensi[oó]n)?\.?|x)\s*(?=\d)/i, ',')
    .replace(/[^\d+,]/g, '');
  return `tel:${dialString}`;
}

function buildMapsUrl({ address, lat, lng }) {
  const hasPin = Number.isFinite(lat) && Number.isFinite(lng);
  const destination = hasPin ? `${lat},${lng}` : encodeURIComponent(address);
  return Platform.OS === 'ios' ? `maps://?daddr=${destination}` : `geo:0,0?q=${destination}`;
}
