import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import { PageLink } from '@/services/engine/page-link';
import { superviseEngine } from '@/services/engine/supervisor';
import { PHONE_PAGE } from './phone-bridge';

const BRIDGE =
  '<script>const posted = []; window.ReactNativeWebView = { postMessage: (text) => posted.push(text) };</script>';
const EXCHANGE = `for (const data of arguments[0]) window.dispatchEvent(new MessageEvent('message', { data })); return posted.splice(0);`;

async function listening(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

/** As `phoneEngine`, but with the page in WebKitGTK, which has iOS's JavaScript engine. `env` reaches the browser. */
export async function webKitEngine(env = {}) {
  const site = createServer((_, response) => response.setHeader('content-type', 'text/html').end(PHONE_PAGE + BRIDGE));
  const probe = createServer();
  const [sitePort, driverPort] = [await listening(site), await listening(probe)];
  await once(probe.close(), 'close');
  const driver = spawn('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${driverPort}`], {
    detached: true,
    stdio: 'ignore',
    env: { ...process.env, ...env },
  });

  async function command(path, body) {
    const { value } = await (
      await fetch(`http://127.0.0.1:${driverPort}${path}`, { method: 'POST', body: JSON.stringify(body) })
    ).json();
    if (value?.error) throw new Error(`${value.error}: ${value.message}`);
    return value;
  }
  for (let tries = 0; tries < 100 && !(await fetch(`http://127.0.0.1:${driverPort}/status`).catch(() => null)); tries++)
    await delay(100);
  const session = `/session/${(await command('/session', { capabilities: {} })).sessionId}`;
  await command(`${session}/url`, { url: `http://127.0.0.1:${sitePort}/` });

  const outgoing = [];
  let link;
  let isOpen = true;
  const engine = superviseEngine(
    (onDeath) =>
      (link = new PageLink(
        (text) => outgoing.push(text),
        onDeath,
        () => {},
      )),
  );
  const exchanging = (async () => {
    for (; isOpen; await delay(5)) {
      if (link)
        (await command(`${session}/execute/sync`, { script: EXCHANGE, args: [outgoing.splice(0)] })).forEach((text) =>
          link.receive(text),
        );
    }
  })();

  async function close() {
    isOpen = false;
    await exchanging;
    process.kill(-driver.pid);
    site.close().closeAllConnections();
  }
  return { engine, close };
}
