import { createContext, engineHandlers } from '../../jobs';
import {
  PAGE_READY,
  serve,
  StringBridge,
  type AnswerMessage,
  type CallMessage,
  type EngineSources,
} from '../../protocol';
import { webPlatform } from '../web/platform';

// The script of the phone's invisible WebView.
declare const ReactNativeWebView: { postMessage(text: string): void };
declare const ENGINE_SOURCES: EngineSources;

const bridge = new StringBridge<AnswerMessage, CallMessage>((text) => ReactNativeWebView.postMessage(text));
serve(bridge, engineHandlers(createContext(webPlatform(ENGINE_SOURCES, false))));

// iOS delivers to the window, and Android to the document.
for (const target of [window, document]) {
  target.addEventListener('message', (event) => bridge.receive((event as MessageEvent<string>).data));
}
// Android adds ReactNativeWebView to the page by the time that it has loaded.
window.addEventListener('load', () => ReactNativeWebView.postMessage(PAGE_READY));
