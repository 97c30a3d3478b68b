const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    // Android's WebView, which hosts the engine, would otherwise report usage to Google.
    addMetaDataItemToMainApplication(application, 'android.webkit.WebView.MetricsOptOut', 'true');
    // The app is in English only. Mirrored, its sliders and timeline would run against the finger.
    application.$['android:supportsRtl'] = 'false';
    return mod;
  });
