// Exports the production bundles to dist/<platform>, then verifies their content and size.
// Usage: npm run build [-- platform...]
const { execFileSync } = require('node:child_process');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { gzipSync } = require('node:zlib');

const { copyBarcodeReader } = require('./copy-barcode-reader');
const { generateServiceWorker } = require('./generate-service-worker');

const DEV_ONLY_STRINGS = [
  'tallyport.test',
  'FakeBilling',
  'FakePush',
  'TALLYPORT_TEST_API_URL',
  '/dev/accounts',
  '/dev/sessions',
];
const MAX_HERMES_BYTES = 7_865_000;
const MAX_INITIAL_WEB_GZIP_BYTES = 790_000;

function listBundles(outputDirectory) {
  return readdirSync(outputDirectory, { recursive: true })
    .filter((file) => /\.(js|hbc)$/.test(file))
    .map((file) => path.join(outputDirectory, file));
}

function findDevOnlyStrings(file) {
  const content = readFileSync(file);
  return DEV_ONLY_STRINGS.filter((text) => content.includes(text)).map(
    (text) => `${file} contains the dev-only string "${text}"`,
  );
}

/** The gzip size of the scripts that index.html loads before the first paint. */
function measureInitialWebBytes(outputDirectory) {
  const html = readFileSync(path.join(outputDirectory, 'index.html'), 'utf8');
  return [...html.matchAll(/<script[^>]* src="([^"]+)"/g)]
    .map(([, url]) => gzipSync(readFileSync(path.join(outputDirectory, url))).length)
    .reduce((total, byteCount) => total + byteCount, 0);
}

async function buildPlatform(platform) {
  const outputDirectory = path.join('dist', platform);
  if (platform === 'web') copyBarcodeReader('.');
  execFileSync('npx', ['expo', 'export', '--platform', platform, '--output-dir', outputDirectory], {
    stdio: 'inherit',
  });
  if (platform === 'web') await generateServiceWorker(outputDirectory);

  const bundles = listBundles(outputDirectory);
  const [byteCount, maxByteCount] =
    platform === 'web'
      ? [measureInitialWebBytes(outputDirectory), MAX_INITIAL_WEB_GZIP_BYTES]
      : [Math.max(...bundles.map((file) => readFileSync(file).length)), MAX_HERMES_BYTES];
  const sizeReport = `${platform}: ${byteCount} bytes at startup, limit ${maxByteCount}`;
  console.log(sizeReport);
  return [
    ...bundles.flatMap(findDevOnlyStrings),
    ...(byteCount > maxByteCount ? [sizeReport] : []),
  ];
}

const requestedPlatforms = process.argv.slice(2);
const platforms = requestedPlatforms.length > 0 ? requestedPlatforms : ['android', 'ios', 'web'];

if (!process.env.TALLYPORT_API_URL && platforms.some((platform) => platform !== 'web')) {
  console.warn('TALLYPORT_API_URL is not set. Set it when you build the phone apps for release.');
}

async function buildPlatforms() {
  const failures = [];
  for (const platform of platforms) failures.push(...(await buildPlatform(platform)));
  failures.forEach((failure) => console.error(`Build check failed: ${failure}`));
  process.exitCode = failures.length > 0 ? 1 : 0;
}

void buildPlatforms();
