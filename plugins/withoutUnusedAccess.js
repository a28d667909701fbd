// Takes out what libraries ask of the system for features that Upheld doesn't use.
const { AndroidConfig, withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',

  // The rest come with the Gradle dependencies of expo-notifications: remote push, install tracking and badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Reminders are scheduled on the phone. */
function dropPushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/** The background refresh is a processing task. */
function dropFetchMode(config) {
  const plist = config.modResults;
  plist.UIBackgroundModes = plist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
  return config;
}

module.exports = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(
    withInfoPlist(withEntitlementsPlist(config, dropPushEntitlement), dropFetchMode),
    UNUSED_PERMISSIONS,
  );
