const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const MESSAGING_SERVICE_NAME = 'expo.modules.notifications.service.ExpoFirebaseMessagingService';

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

function withoutMessagingService(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(({ $ }) => $['android:name'] !== MESSAGING_SERVICE_NAME);
    application.service = [...otherServices, { $: { 'android:name': MESSAGING_SERVICE_NAME, 'tools:node': 'remove' } }];
    return modConfig;
  });
}

/** Removes the APNs entitlement and the Firebase service that expo-notifications adds. Reminders need neither. */
module.exports = function withoutRemoteNotifications(config) {
  return withoutMessagingService(withoutPushEntitlement(config));
};
