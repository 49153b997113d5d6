/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  // Not DaywonWidgets, which is the name of the app's pod and so of a Swift module already.
  name: 'WidgetExtension',
  displayName: 'Daywon',
  bundleIdentifier: '.widgets',
  deploymentTarget: '16.4',
  entitlements: { 'com.apple.security.application-groups': ['group.app.daywon'] },
};
