import { Linking, Platform } from 'react-native';
import { createExternalLinks } from './createExternalLinks';

const externalLinks = createExternalLinks();

it.each([
  ['+15550100199,12', 'tel:+15550100199,12'],
  ['*611#', 'tel:*611%23'],
])('dials %s as %s', async (dialString, expectedUrl) => {
  await externalLinks.callPhone(dialString);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('escapes mailto parameters inside an address', async () => {
  await externalLinks.composeEmail('ana?bcc=x@example.com');

  expect(Linking.openURL).toHaveBeenLastCalledWith('mailto:ana%3Fbcc%3Dx@example.com');
});

it('opens the pin in the maps app, also at latitude 0', async () => {
  await externalLinks.openInMaps({ address: '1 Main St', lat: 0, lng: -78.5 });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({ ios: 'maps://?daddr=0,-78.5', android: 'geo:0,0?q=0,-78.5' }),
  );
});

it('opens the address in the maps app when there is no pin', async () => {
  await externalLinks.openInMaps({ address: '5th & Main', lat: null, lng: null });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({ ios: 'maps://?daddr=5th%20%26%20Main', android: 'geo:0,0?q=5th%20%26%20Main' }),
  );
});

it('returns the URL that launched the app once', async () => {
  Linking.getInitialURL.mockResolvedValue('waydesk://visits/1');

  const urls = [await externalLinks.takeLaunchUrl(), await externalLinks.takeLaunchUrl()];

  expect(urls).toEqual(['waydesk://visits/1', null]);
});
