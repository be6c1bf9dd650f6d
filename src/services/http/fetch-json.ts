import type { ZodType } from 'zod';

export class RequestError extends Error {
  constructor(
    readonly reason: 'unreachable' | 'timeout' | 'refused' | 'malformed',
    /** 0 when there was no response. */
    readonly status = 0,
  ) {
    super(`Request failed: reason ${reason}, HTTP status ${status}`);
  }
}

type RequestOptions = {
  timeoutMs: number;
  /** If present, the request is a POST of these fields. */
  form?: Record<string, string>;
};

async function sendRequest(url: string, { timeoutMs, form }: RequestOptions) {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form).toString(),
      headers: {
        Accept: 'application/json',
        // Keeps URLs with coordinates out of Android's HTTP disk cache.
        'Cache-Control': 'no-store',
        'User-Agent': 'Yesterway',
        ...(form && { 'Content-Type': 'application/x-www-form-urlencoded' }),
      },
      credentials: 'omit',
      signal: controller.signal,
    });
    return { response, body: await response.text() };
  } catch {
    throw new RequestError(
      controller.signal.aborted ? 'timeout' : 'unreachable',
    );
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Rejects with a RequestError, which never contains the URL or the reply. */
export async function fetchValidatedJson<Reply>(
  url: string,
  schema: ZodType<Reply>,
  options: RequestOptions,
): Promise<Reply> {
  const { response, body } = await sendRequest(url, options);
  if (!response.ok) {
    throw new RequestError('refused', response.status);
  }
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    throw new RequestError('malformed', response.status);
  }
}
