import {
  parseJson,
  PortsideError,
  type ComputerAddress,
  type PinnedRequest,
  type PinnedResponse,
  type PinnedTransport,
  type StreamOptions,
} from '@portside/core';
import axios, { type AxiosAdapter } from 'axios';
import type { z } from 'zod';
import { formatComputerAddress } from '../address';
import { RefusalError, refusalSchema } from '../errors';

export const IDLE_TIMEOUT_MS = 10_000;

export interface HttpTarget extends ComputerAddress {
  /** Null for first contact only. */
  certificateFingerprint: string | null;
  sharedKey?: string;
}

interface JsonRequest {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  body?: unknown;
  signal?: AbortSignal;
  idleTimeoutMs?: number;
}

interface UploadRequest extends StreamOptions {
  path: string;
  headers: Record<string, string>;
  body: PinnedRequest['body'];
}

function parseResponse<Value>(
  path: string,
  status: number,
  data: unknown,
  schema: z.ZodType<Value>,
): Value {
  const refusal = status === 200 ? undefined : refusalSchema.safeParse(data).data;
  if (refusal) throw new RefusalError(refusal.error, refusal.message, refusal);
  const result = schema.safeParse(data);
  if (status === 200 && result.success) return result.data;
  throw new PortsideError('protocolMismatch', `unexpected response to ${path}: status ${status}`, {
    cause: result.error,
  });
}

function createPinnedAdapter(
  transport: PinnedTransport,
  request: Omit<PinnedRequest, 'url' | 'headers' | 'body' | 'idleTimeoutMs'>,
): AxiosAdapter {
  return async (config) => {
    const response = await transport.sendRequest({
      ...request,
      url: `${config.baseURL}${config.url}`,
      headers: config.headers.toJSON(true),
      body: config.data ?? null,
      idleTimeoutMs: config.timeout ?? IDLE_TIMEOUT_MS,
    });
    const { status, headers, body: data } = response;
    return { status, statusText: '', headers, data, config, request: response };
  };
}

export type HttpClient = ReturnType<typeof createHttpClient>;

/** Calls reject with a `RefusalError`, with `protocolMismatch`, or with the transport's error. */
export function createHttpClient(transport: PinnedTransport, target: HttpTarget) {
  const { certificateFingerprint, sharedKey } = target;
  // The `%` before an IPv6 zone has to be escaped in a URL.
  const baseURL = `https://${formatComputerAddress(target).replace('%', '%25')}`;
  const authorization: Record<string, string> =
    sharedKey === undefined ? {} : { authorization: `Bearer ${sharedKey}` };

  return {
    async sendJson<Value>(request: JsonRequest, schema: z.ZodType<Value>) {
      const { method, path, body, signal, idleTimeoutMs = IDLE_TIMEOUT_MS } = request;
      const response = await axios.request({
        adapter: createPinnedAdapter(transport, { method, certificateFingerprint, signal }),
        method,
        baseURL,
        url: path,
        headers: authorization,
        data: body,
        timeout: idleTimeoutMs,
      });
      const pinnedResponse: PinnedResponse = response.request;
      return {
        value: parseResponse(path, response.status, response.data, schema),
        certificateFingerprint: pinnedResponse.certificateFingerprint,
      };
    },

    /** Bypasses axios, because the body is streamed natively. */
    async sendUpload<Value>(
      { path, headers, ...request }: UploadRequest,
      schema: z.ZodType<Value>,
    ) {
      const response = await transport.sendRequest({
        ...request,
        method: 'PUT',
        url: `${baseURL}${path}`,
        headers: { ...authorization, ...headers },
        certificateFingerprint,
        idleTimeoutMs: IDLE_TIMEOUT_MS,
      });
      return parseResponse(path, response.status, parseJson(response.body), schema);
    },
  };
}
