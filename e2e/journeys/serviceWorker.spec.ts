import { expect, test } from '@playwright/test';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { generateServiceWorker } from '../../scripts/generate-service-worker';
import { startLoopbackServer } from '../../test/support/loopbackServer';

/** Writes a minimal web build, whose script shows `version`. */
function writeBuild(outputDirectory: string, version: string): void {
  const scriptPath = `assets/node_modules/${version}.js`;
  mkdirSync(path.dirname(path.join(outputDirectory, scriptPath)), { recursive: true });
  writeFileSync(path.join(outputDirectory, scriptPath), `document.title = '${version}';`);
  writeFileSync(path.join(outputDirectory, 'index.html'), `<script src="/${scriptPath}"></script>`);
}

test('the service worker serves the stored build only if the server is unreachable', async ({
  page,
}) => {
  const outputDirectory = test.info().outputPath('web');
  writeBuild(outputDirectory, 'first');
  await generateServiceWorker(outputDirectory);
  let serverState: 'online' | 'offline' | 'badGateway' = 'online';
  const server = await startLoopbackServer((request, response) => {
    if (serverState === 'offline') return void request.socket.destroy();
    if (serverState === 'badGateway') return void response.writeHead(502).end('Bad Gateway');
    const file = path.join(outputDirectory, request.url ?? '');
    const isScript = file.endsWith('.js') && existsSync(file);
    response.setHeader('Content-Type', isScript ? 'text/javascript' : 'text/html');
    response.setHeader('Cache-Control', 'no-store');
    response.end(readFileSync(isScript ? file : path.join(outputDirectory, 'index.html')));
  });
  await page.goto(`${server.url}/app/orders`);
  await page.evaluate(async () => {
    await navigator.serviceWorker.register('/service-worker.js', { scope: '/app/' });
    await navigator.serviceWorker.ready;
  });

  for (serverState of ['offline', 'badGateway'] as const) {
    await page.reload();
    expect(await page.title()).toBe('first');
  }

  writeBuild(outputDirectory, 'second');
  serverState = 'online';
  await page.reload();
  await expect(page).toHaveTitle('second');
  await server.close();
});
