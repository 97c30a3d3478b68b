import { createRef, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { create } from 'zustand';
import { PHONE_PAGE } from '@/build/phone-page';
import { PageLink } from './page-link';
import type { StartHost } from './supervisor';

// An https origin makes the page a secure context, which WebCodecs needs. Nothing is fetched from it.
const SOURCE = { html: PHONE_PAGE, baseUrl: 'https://localhost/' };
const ORIGINS = ['https://localhost', 'about:*'];

interface Mounting {
  key: number;
  link: PageLink;
  webView: RefObject<WebView | null>;
}

const useMounting = create<Mounting | null>(() => null);
let lastKey = 0;

export const startHost: StartHost = (onDeath) => {
  const webView = createRef<WebView>();
  const post = (text: string): void => webView.current?.postMessage(text);
  const link = new PageLink(post, onDeath, () => useMounting.setState(null, true));
  useMounting.setState({ key: ++lastKey, link, webView }, true);
  return link;
};

/** Hermes has no WebAssembly, so the engine runs in this WebView. Mount it once, at the root. */
export function EngineHostView(): ReactNode {
  const mounting = useMounting();
  if (!mounting) return null;
  const { key, link, webView } = mounting;
  return (
    <View style={styles.speck} pointerEvents="none" aria-hidden>
      <WebView
        key={key}
        ref={webView}
        source={SOURCE}
        originWhitelist={ORIGINS}
        onMessage={({ nativeEvent }) => link.receive(nativeEvent.data)}
        onContentProcessDidTerminate={link.onDeath}
        onRenderProcessGone={link.onDeath}
        onError={link.onDeath}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS stalls a WebView that is hidden or off screen.
  speck: { position: 'absolute', top: 0, left: 0, width: 1, height: 1, opacity: 0.02 },
});
