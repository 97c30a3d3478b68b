import './global.css';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

// Skia's modules read CanvasKit as they load, so the app's own modules have to wait for it.
void LoadSkiaWeb({ locateFile: (file) => new URL(file, document.baseURI).href }).then(() => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { Root } = require('./app/root') as typeof import('./app/root');
  registerRootComponent(Root);
});
