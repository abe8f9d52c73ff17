// Starts the API with its fakes, the SMTP inbox and Expo, and stops all three when one exits.
const { concurrently } = require('concurrently');
const { networkInterfaces } = require('node:os');

const { requireServerPackages } = require('./dev-server');

const apiPort = process.env.TALLYPORT_API_PORT ?? '8000';
const appPort = process.env.TALLYPORT_APP_PORT ?? '8081';
const smtpPort = process.env.TALLYPORT_SMTP_PORT ?? '1025';

/** The address at which a phone on the same network reaches this computer. */
function findNetworkAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const apiUrl = `http://${findNetworkAddress() ?? 'localhost'}:${apiPort}`;
const webUrl = `http://localhost:${appPort}`;
const apiOptions = [
  `--host 0.0.0.0 --port ${apiPort} --public-url ${apiUrl} --web-url ${webUrl}`,
  `--smtp-port ${smtpPort} --data-directory .dev-data`,
].join(' ');

requireServerPackages();
console.log(`Web app  ${webUrl}\nAPI      ${apiUrl}\n`);

const { result } = concurrently(
  [
    {
      name: 'api',
      cwd: 'server',
      command: `.venv/bin/python -u -m dev ${apiOptions}`,
    },
    { name: 'mail', command: `node dev/inbox.js ${smtpPort}` },
    {
      name: 'app',
      command: `expo start dev --port ${appPort}`,
      // Without lazy bundling every screen opens offline, as it does in a release.
      env: { EXPO_PUBLIC_API_PORT: apiPort, EXPO_NO_METRO_LAZY: '1' },
      // Expo prints its QR code and reads its shortcuts only when attached to the terminal.
      raw: true,
    },
  ],
  { prefix: 'name', prefixColors: ['cyan', 'magenta'], killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
