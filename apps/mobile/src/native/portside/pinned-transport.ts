import type { PinnedRequest, PinnedTransport } from '@portside/core';
import { NativeNetwork } from 'portside-native';
import { encodeSource, runOperation } from './native-call';

function encodeBody(body: PinnedRequest['body']) {
  if (body === null) return {};
  if (typeof body === 'string') return { text: body };
  return { upload: { ...body, source: encodeSource(body.source) } };
}

export function createPinnedTransport(): PinnedTransport {
  return {
    sendRequest: ({ signal, onProgress, body, ...request }) =>
      runOperation({ signal, onProgress }, (operationId) =>
        NativeNetwork.sendRequest(operationId, { ...request, ...encodeBody(body) }),
      ),
  };
}
