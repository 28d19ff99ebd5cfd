import { once, setMaxListeners } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { type WebSocket, WebSocketServer } from 'ws';
import { openChannel } from '../rpc/channel';
import { APP_REPLACED_CLOSE_CODE, APP_RESTARTING_CLOSE_CODE } from '../rpc/panel-api';
import { APP_SOCKET_PATH, COMPANION_PATH, PANEL_SOCKET_PATH } from '../rpc/routes';
import type { AppPage } from '../rpc/ui-driver';
import { createAppServices } from './app-service';
import type { ClientHandlerFactory } from './client-handlers';
import { createMediaRouter } from './media-routes';
import { createPanelService } from './panel-service';
import type { Directories } from './persistent-simulation';
import { isTrustedRequest } from './request-guard';
import type { Simulator } from './simulator';

const LOOPBACK_HOST = '127.0.0.1';

export interface WebServerOptions {
  /** 0 picks a free port. */
  port: number;
  simulator: Simulator;
  directories: Directories;
  createClientHandler: ClientHandlerFactory;
}

/** Serves `createRoot`'s result over `socket`. `close` ends the connection at once. */
function serveSocket<ClientRoot>(
  socket: WebSocket,
  createRoot: (closeSignal: AbortSignal) => unknown,
) {
  const controller = new AbortController();
  const closeSignal = controller.signal;
  setMaxListeners(0, closeSignal);
  socket.on('close', () => controller.abort());
  const getClientRoot = openChannel<ClientRoot>(
    {
      send: (message) => socket.send(message),
      onMessage: (listener) =>
        socket.on('message', (data) => closeSignal.aborted || listener(String(data))),
      closeSignal,
    },
    createRoot(closeSignal),
  );
  function close(code?: number) {
    controller.abort();
    socket.close(code);
  }
  return { getClientRoot, close };
}

export async function startWebServer({
  port,
  simulator,
  directories,
  createClientHandler,
}: WebServerOptions) {
  const app = express();
  const httpServer = createServer(app);
  const socketServer = new WebSocketServer({ noServer: true });
  let closeAppSocket: ((code?: number) => void) | undefined;

  // A phone runs one instance of the app, and that instance ends with the phone.
  async function connectApp(socket: WebSocket): Promise<void> {
    closeAppSocket?.(APP_REPLACED_CLOSE_CODE);
    const { getClientRoot, close } = serveSocket<AppPage>(socket, (closeSignal) =>
      createAppServices(simulator.getSimulation(), closeSignal),
    );
    closeAppSocket = close;
    simulator.store.setState({ appPage: await getClientRoot() });
  }
  simulator.store.subscribe(
    ({ simulation }) => simulation ?? closeAppSocket?.(APP_RESTARTING_CLOSE_CODE),
  );

  httpServer.on('upgrade', (request, socket, head) => {
    if (!isTrustedRequest(request)) return socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    if (request.url === PANEL_SOCKET_PATH) {
      socketServer.handleUpgrade(request, socket, head, (panelSocket) =>
        serveSocket(panelSocket, (closeSignal) =>
          createPanelService(simulator, directories, closeSignal),
        ),
      );
    } else if (request.url?.startsWith(APP_SOCKET_PATH)) {
      socketServer.handleUpgrade(request, socket, head, (appSocket) => {
        // A page that loaded for an earlier simulation reloads, and then connects again.
        const { simulation, launchId } = simulator.store.getState();
        const isCurrent = simulation && request.url === `${APP_SOCKET_PATH}/${launchId}`;
        if (isCurrent) void connectApp(appSocket);
        else appSocket.close(APP_RESTARTING_CLOSE_CODE);
      });
    }
  });

  httpServer.listen(port, LOOPBACK_HOST);
  await once(httpServer, 'listening');

  app.use((request, response, next) => {
    if (!isTrustedRequest(request)) return response.sendStatus(403);
    response.set({
      'X-Frame-Options': 'SAMEORIGIN',
      'Cross-Origin-Resource-Policy': 'same-origin',
    });
    next();
  });
  app.use(
    createMediaRouter({
      listDirectories() {
        const { options, controls } = simulator.getSimulation();
        return [
          options.stateDirectory,
          options.libraryDirectory,
          controls.drive.getState().directory,
        ];
      },
      getThumbnailUri: (assetId) =>
        simulator.getSimulation().services.photoLibrary.getThumbnailUri(assetId),
    }),
  );
  app.get(COMPANION_PATH, async (_request, response) =>
    response.redirect(await simulator.getSimulation().getCompanionUrl()),
  );
  app.use(await createClientHandler(httpServer));

  return {
    url: `http://${LOOPBACK_HOST}:${(httpServer.address() as AddressInfo).port}`,
    async close(): Promise<void> {
      for (const socket of socketServer.clients) socket.terminate();
      httpServer.close().closeAllConnections();
      await simulator.closeSimulation();
    },
  };
}
