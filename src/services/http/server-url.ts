type ServerUrlError = 'malformed' | 'insecure' | 'credentials';

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/** Adds `https://` when the owner typed no scheme. */
export function normalizeServerUrl(text: string): string {
  const trimmedText = text.trim();
  return /^[a-z]+:\/\//i.test(trimmedText)
    ? trimmedText
    : `https://${trimmedText}`;
}

/** Coordinates may travel only over HTTPS, or over HTTP to the phone itself. */
export function validateServerUrl(serverUrl: string): ServerUrlError | null {
  let url: URL;
  try {
    url = new URL(serverUrl);
  } catch {
    return 'malformed';
  }
  if (/\s/.test(serverUrl)) {
    return 'malformed';
  }
  if (url.username || url.password) {
    return 'credentials';
  }
  const isLoopback =
    url.protocol === 'http:' && LOOPBACK_HOSTNAME.test(url.hostname);
  return url.protocol === 'https:' || isLoopback ? null : 'insecure';
}

/**
 * serverUrl may be the server's root or end in an API path, which apiSuffix matches.
 * Its query, which may hold a key, is kept.
 */
export function buildEndpointUrl(
  serverUrl: string,
  apiSuffix: RegExp,
  path: string,
  params: Record<string, string> = {},
): string {
  const { origin, pathname, search } = new URL(serverUrl);
  const rootPath = pathname.replace(/\/+$/, '').replace(apiSuffix, '');
  const url = new URL(`${origin}${rootPath}${path}${search}`);
  for (const [name, value] of Object.entries(params)) {
    url.searchParams.set(name, value);
  }
  return url.toString();
}
