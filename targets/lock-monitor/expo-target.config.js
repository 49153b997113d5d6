/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'device-activity-monitor',
  name: 'LockMonitor',
  bundleIdentifier: '.lock-monitor',
  deploymentTarget: '16.4',
  frameworks: ['FamilyControls', 'ManagedSettings'],
  entitlements: {
    'com.apple.developer.family-controls': true,
    'com.apple.security.application-groups': ['group.app.daywon'],
  },
};
