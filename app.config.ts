import type { ConfigContext } from 'expo/config';

/**
 * Adds the deployment's settings to app.json. Phone builds require TALLYPORT_API_URL; the web
 * build defaults to its own origin.
 */
export default function createConfig({ config }: ConfigContext) {
  return { ...config, extra: { ...config.extra, apiUrl: process.env.TALLYPORT_API_URL } };
}
