const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { existsSync, mkdtempSync, rmSync } = require('node:fs');
const { createServer } = require('node:net');
const { tmpdir } = require('node:os');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
const PYTHON = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
const STARTUP_TIMEOUT_MS = 300_000;

function requireServerPackages() {
  if (existsSync(path.join(SERVER_DIRECTORY, '.venv', 'bin', 'uvicorn'))) return;
  console.error(
    "The server's Python packages are missing. Install them with:\n\n" +
      '  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt\n',
  );
  process.exit(1);
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function waitUntilHealthy(url, child) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.ok) return;
    await sleep(250);
  }
  child.kill();
  throw new Error(`the dev server at ${url} did not become healthy (exit code ${child.exitCode})`);
}

/**
 * Starts the dev server on a free port with a temporary data directory and sets
 * TALLYPORT_TEST_API_URL, unless that variable already names a running server.
 * Resolves to the function that stops it.
 */
async function startTestServer(extraArguments = []) {
  if (process.env.TALLYPORT_TEST_API_URL) return async () => {};
  requireServerPackages();
  const port = await findFreePort();
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'tallyport-test-'));
  const child = spawn(
    PYTHON,
    ['-m', 'dev', '--port', port, '--data-directory', dataDirectory, ...extraArguments],
    {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  const exit = once(child, 'exit');
  const url = `http://127.0.0.1:${port}`;
  await waitUntilHealthy(url, child);
  process.env.TALLYPORT_TEST_API_URL = url;
  return async () => {
    child.kill();
    await exit;
    rmSync(dataDirectory, { recursive: true, force: true });
  };
}

module.exports = { requireServerPackages, startTestServer };
