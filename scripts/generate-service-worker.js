const path = require('node:path');
const { generateSW } = require('workbox-build');

const MAX_FILE_BYTES = 10_000_000;

/** A reverse proxy answers for a stopped server. Workbox copies this function into the worker. */
async function rejectGatewayError({ response }) {
  if ([502, 503, 504].includes(response.status)) {
    throw new Error(`response.status is ${response.status}`);
  }
  return response;
}

/**
 * Adds service-worker.js to the web build in `outputDirectory`. It stores the build's files, and
 * answers a page load with the stored index.html only when the server is unreachable, so that
 * it never hides a new deployment. It handles no API request.
 */
async function generateServiceWorker(outputDirectory) {
  const { warnings } = await generateSW({
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // The default excludes assets/node_modules, which holds the fonts. The barcode reader's name
    // has no hash, so a stored copy could outlive its script.
    globIgnores: ['metadata.json', '*.wasm'],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    swDest: path.join(outputDirectory, 'service-worker.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    skipWaiting: true,
    runtimeCaching: [
      {
        urlPattern: ({ request }) => request.mode === 'navigate',
        handler: 'NetworkOnly',
        options: {
          plugins: [{ fetchDidSucceed: rejectGatewayError }],
          precacheFallback: { fallbackURL: '/index.html' },
        },
      },
    ],
  });
  if (warnings.length > 0) throw new Error(`generateSW reported: ${warnings.join('; ')}`);
}

module.exports = { generateServiceWorker };
