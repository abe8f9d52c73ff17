// Generates the app's endpoints and types from server/openapi.json.
// With --check it writes nothing, and exits with status 1 when the committed file is stale.
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';

const OUTPUT_FILE = 'src/lib/api/generated.ts';
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n';

/** This GET uses one of the day's scans, so a cache refresh must never repeat it. */
const SCAN_OPERATION = 'scanCode';

/** A POST named preview_* changes nothing, so it is cached and refreshed like a GET. */
function isQuery(operationName, { verb }) {
  if (operationName === SCAN_OPERATION) return false;
  return verb === 'get' || operationName.startsWith('preview');
}

const source = await generateEndpoints({
  schemaFile: 'server/openapi.json',
  apiFile: './baseApi',
  apiImport: 'baseApi',
  exportName: 'api',
  hooks: { queries: true, lazyQueries: true, mutations: true },
  encodePathParams: true,
  useUnknown: true,
  endpointOverrides: [
    { pattern: isQuery, type: 'query', providesTags: ['ServerData'], parameterFilter: isArgument },
    { pattern: SCAN_OPERATION, type: 'mutation', parameterFilter: isArgument },
    { pattern: /./, parameterFilter: isArgument },
  ],
});

/** The transport sets the request headers, so they are not endpoint arguments. */
function isArgument(_, parameter) {
  return parameter.in !== 'header';
}

// The app discards stored responses when this changes, because their shapes may have changed.
const schemaHash = createHash('sha256').update(source).digest('hex').slice(0, 12);
const footer = `export const API_SCHEMA_HASH = '${schemaHash}';\n`;

const prettierOptions = await resolveConfig(OUTPUT_FILE);
const expectedSource = await format(HEADER + source + footer, {
  ...prettierOptions,
  filepath: OUTPUT_FILE,
});

if (!process.argv.includes('--check')) {
  await writeFile(OUTPUT_FILE, expectedSource);
} else if ((await readFile(OUTPUT_FILE, 'utf8')) !== expectedSource) {
  console.error(`${OUTPUT_FILE} is stale. Run "npm run generate:api".`);
  process.exitCode = 1;
}
