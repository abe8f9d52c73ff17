// Starts the API with its fakes, the SMTP inbox and Expo, and stops all three when one exits.
const { concurrently } = require('concurrently');

const { requireServerPackages } = require('./dev-server');

const apiPort = process.env.TALLYPORT_API_PORT ?? '8000';
const appPort = process.env.TALLYPORT_APP_PORT ?? '8081';
const smtpPort = process.env.TALLYPORT_SMTP_PORT ?? '1025';

requireServerPackages();
console.log(`Web app  http://localhost:${appPort}\nAPI      http://localhost:${apiPort}\n`);

const { result } = concurrently(
  [
    {
      name: 'api',
      cwd: 'server',
      // Listening on every interface lets a phone on the same network reach the API.
      command: `.venv/bin/python -u -m dev --host 0.0.0.0 --port ${apiPort} --smtp-port ${smtpPort} --data-directory .dev-data`,
    },
    { name: 'mail', command: `node dev/inbox.js ${smtpPort}` },
    {
      name: 'app',
      command: `expo start dev --port ${appPort}`,
      env: { EXPO_PUBLIC_API_PORT: apiPort },
      // Expo prints its QR code and reads its shortcuts only when attached to the terminal.
      raw: true,
    },
  ],
  { prefix: 'name', prefixColors: ['cyan', 'magenta'], killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
