import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PageLink } from '@/services/engine/page-link';
import { superviseEngine } from '@/services/engine/supervisor';

const PAGE_MODULE = readFileSync(join(__dirname, '../../build/phone-page.js'), 'utf8');
export const PHONE_PAGE = JSON.parse(PAGE_MODULE.slice(PAGE_MODULE.indexOf('"'), PAGE_MODULE.lastIndexOf(';')));

/**
 * The app's own phone-side client, driving the phone's engine page in a Playwright browser with only strings between
 * them. `beforeLoad` is a script that runs first in the page; `system` decides where messages arrive.
 */
export function phoneEngine(browser, { system = 'ios', beforeLoad = '' } = {}) {
  const traffic = { strings: 0, longest: 0, requests: [] };
  const note = (text) => {
    if (typeof text !== 'string') throw new Error('Only strings cross the bridge.');
    traffic.strings++;
    traffic.longest = Math.max(traffic.longest, text.length);
  };
  let current;

  async function load(link) {
    const page = await browser.newPage();
    await page.exposeFunction('toApp', (text) => {
      note(text);
      link.receive(text);
    });
    await page.addInitScript(`window.ReactNativeWebView = { postMessage: (text) => void toApp(text) }; ${beforeLoad}`);
    await page.route('**/*', (route) => {
      traffic.requests.push(route.request().url());
      return route.fulfill({ contentType: 'text/html', body: PHONE_PAGE });
    });
    await page.goto('https://localhost/');
    return page;
  }

  const engine = superviseEngine((onDeath) => {
    const deliver = ([data, to]) =>
      (to === 'ios' ? window : document).dispatchEvent(new MessageEvent('message', { data }));
    const post = (text) => {
      note(text);
      // Posting to a page that has died does nothing, as on a phone.
      void loading.then((page) => page.evaluate(deliver, [text, system])).catch(() => {});
    };
    const link = new PageLink(post, onDeath, () => void loading.then((page) => page.close()).catch(() => {}));
    const loading = load(link);
    current = { link, loading };
    return link;
  });

  return {
    engine,
    traffic,
    page: () => current.loading,
    /** As when the system kills the WebView's process. */
    kill: () => current.link.onDeath(),
    close: async () => void (await (await current?.loading)?.close()),
  };
}
