import type { Server } from 'node:http';
import express, { type RequestHandler } from 'express';
import { build, createServer } from 'vite';
import { createViteConfig } from './vite-config';

/** Returns the middleware that serves the browser's code. */
export type ClientHandlerFactory = (httpServer: Server) => Promise<RequestHandler>;

/** Serves the sources, with hot reload. */
export const createLiveHandler: ClientHandlerFactory = async (httpServer) => {
  const vite = await createServer({
    ...createViteConfig(),
    server: { middlewareMode: true, hmr: { server: httpServer }, cors: false },
  });
  httpServer.on('close', () => void vite.close());
  return vite.middlewares;
};

/** Bundles the sources as they are now. Later edits have no effect, and no cache is shared. */
export async function buildClient(
  outputDirectory: string,
  { mode, textScale = 1 }: { mode: 'development' | 'production'; textScale?: number },
): Promise<void> {
  // Vite chooses React's build from the environment. Only the development one reports warnings.
  process.env.NODE_ENV = mode;
  await build({
    ...createViteConfig(textScale),
    logLevel: 'silent',
    build: {
      outDir: outputDirectory,
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
    },
  });
}

export function serveBuiltClient(directory: string): ClientHandlerFactory {
  return async () => express.static(directory);
}
