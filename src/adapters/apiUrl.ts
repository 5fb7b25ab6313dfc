import { NativeModules } from 'react-native';

const DEVELOPMENT_API_PORT = 8080;

/**
 * Returns `configuredUrl` or else the development server on the host that served the bundle.
 * metro.config.js refuses a release bundle without an https `configuredUrl`.
 */
export function resolveApiUrl(configuredUrl: string | undefined): string {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  // A debug build that cannot reach Metro loads an embedded bundle, whose URL has no host.
  const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  return `http://${hostname || 'localhost'}:${DEVELOPMENT_API_PORT}`;
}
