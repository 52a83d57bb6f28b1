import {errorSchema} from '@tsumoreshi/core/api/errors';
import type {z} from 'zod';
import {Refusal, Unreachable} from './backend-errors';

const TIMEOUT_MS = 15_000;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

/** Reads a successful reply, and throws if it is not what our server would send. */
export type Reader<Reply> = (response: Response) => Promise<Reply>;

export interface RequestOptions {
  query?: Record<string, string | number | undefined>;
  json?: unknown;
  form?: FormData;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

export type Send = <Reply>(
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  path: string,
  read: Reader<Reply>,
  options?: RequestOptions,
) => Promise<Reply>;

export const asJson =
  <Reply>(schema: z.ZodType<Reply>): Reader<Reply> =>
  async response =>
    schema.parse(await response.json());

/** A captive portal answers 200 to anything, so only 204 shows that the call was carried out. */
export const asNothing: Reader<void> = async response => {
  if (response.status !== 204) {
    throw new Error('Expected an empty reply');
  }
};

export const asImage: Reader<Blob> = async response => {
  if (!response.headers.get('content-type')?.startsWith('image/')) {
    throw new Error('Expected an image');
  }
  return response.blob();
};

function queryString(query: RequestOptions['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

/** Every outcome but a readable reply becomes a `Refusal` or an `Unreachable`. The time-out covers the body too. */
export const createSend =
  (baseUrl: string, fetch: Fetch): Send =>
  async (method, path, read, options = {}) => {
    const {query, json, form, headers, timeoutMs = TIMEOUT_MS} = options;
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeoutMs);
    try {
      const response = await fetch(baseUrl + path + queryString(query), {
        method,
        headers:
          json === undefined
            ? headers
            : {...headers, 'Content-Type': 'application/json'},
        body: json === undefined ? form : JSON.stringify(json),
        signal: abort.signal,
      });
      if (!response.ok) {
        const body = await asJson(errorSchema)(response);
        const seconds = Number(response.headers.get('retry-after')) || 0;
        throw new Refusal(response.status, body, seconds * 1000);
      }
      return await read(response);
    } catch (cause) {
      throw cause instanceof Refusal
        ? cause
        : new Unreachable('No readable reply', {cause});
    } finally {
      clearTimeout(timer);
    }
  };
