import type { MessagePort } from 'node:worker_threads';
import type { FileDigest } from '@portside/core';

export function runHashWorker(port: MessagePort, prefixBytes: number): Promise<FileDigest>;
