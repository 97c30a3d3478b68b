const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Android's WebView, which hosts the engine, would otherwise report usage to Google.
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'android.webkit.WebView.MetricsOptOut',
      'true',
    );
    return mod;
  });
