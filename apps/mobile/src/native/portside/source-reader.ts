import type { SourceReader } from '@portside/core';
import { NativeStreams } from 'portside-native';
import { encodeSource, runDigestOperation } from './native-call';

export function createSourceReader(): SourceReader {
  return {
    hashSource: (source, options = {}) =>
      runDigestOperation(options, (operationId) =>
        NativeStreams.hashSource(operationId, encodeSource(source)),
      ),
  };
}
