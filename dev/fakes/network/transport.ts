import { PortsideError, type PinnedRequest, type PinnedTransport } from '@portside/core';
import { assertNotAborted, openReader, openTextReader } from '@portside/node-volume';
import type { OpenPhoneSource } from '../sources';
import { PinnedAgent } from './pinned-agent';
import { sendRequest } from './send-request';

const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export interface NetworkSettings {
  /** False fails every request, those in flight too. */
  isOnline: boolean;
  /** Drops the connection each time that this many bytes of file bodies have been sent. */
  dropEveryBytes: number | null;
  /** False, the default, refuses every host but loopback. */
  allowsRemoteHosts: boolean;
}

/** Real HTTPS, with one pool of keep-alive connections for each pinned fingerprint. */
export function createFakeTransport(openSource: OpenPhoneSource) {
  const settings: NetworkSettings = {
    isOnline: true,
    dropEveryBytes: null,
    allowsRemoteHosts: false,
  };
  const agents = new Map<string | null, PinnedAgent>();
  const requests = new Set<AbortController>();
  let sentByteCount = 0;
  let bytesSinceDrop = 0;

  function getAgent(fingerprint: string | null): PinnedAgent {
    const agent = agents.get(fingerprint) ?? new PinnedAgent(fingerprint);
    agents.set(fingerprint, agent);
    return agent;
  }

  function admitFileBytes(byteCount: number): number {
    const admittedBytes = Math.min(
      byteCount,
      (settings.dropEveryBytes ?? Infinity) - bytesSinceDrop,
    );
    bytesSinceDrop = admittedBytes < byteCount ? 0 : bytesSinceDrop + byteCount;
    sentByteCount += admittedBytes;
    return admittedBytes;
  }

  async function send(request: PinnedRequest, signal: AbortSignal) {
    const { hostname } = new URL(request.url);
    if (!settings.isOnline) throw new Error('network is offline');
    if (!settings.allowsRemoteHosts && !LOOPBACK_HOST.test(hostname)) {
      throw new Error(`host is not loopback: ${hostname}`);
    }
    const content = request.body ?? '';
    const isText = typeof content === 'string';
    const body = isText
      ? { reader: openTextReader(content), byteCount: Buffer.byteLength(content) }
      : {
          ...content,
          reader: openReader(openSource(content.source, signal, content.offset)),
        };
    try {
      if (signal.aborted) throw new Error('request is aborted');
      const agent = getAgent(request.certificateFingerprint);
      const admitBytes = isText ? (byteCount: number) => byteCount : admitFileBytes;
      return await sendRequest({ request, agent, body, admitBytes, signal });
    } finally {
      await body.reader.close();
    }
  }

  const transport: PinnedTransport = {
    async sendRequest(request) {
      assertNotAborted(request.signal);
      const controller = new AbortController();
      const abort = () => controller.abort();
      request.signal?.addEventListener('abort', abort);
      requests.add(controller);
      try {
        return await send(request, controller.signal);
      } catch (error) {
        assertNotAborted(request.signal);
        if (error instanceof PortsideError) throw error;
        throw new PortsideError('network', String(error), { cause: error });
      } finally {
        requests.delete(controller);
        request.signal?.removeEventListener('abort', abort);
      }
    },
  };

  function closeConnections() {
    for (const controller of requests) controller.abort();
    for (const agent of agents.values()) agent.destroy();
    agents.clear();
  }

  const controls = {
    /** `sentByteCount` counts the bytes of file bodies. */
    getState: () => ({ ...settings, sentByteCount }),
    configure(update: Partial<NetworkSettings>) {
      Object.assign(settings, update);
      bytesSinceDrop = 0;
      if (!settings.isOnline) closeConnections();
    },
    closeConnections,
  };

  return { transport, controls };
}
