import { openChannel, type Remote } from '../rpc/channel';

/** Connects to the development server, offers it `root`, and resolves to the server's root. */
export async function connectToServer<ServerRoot>(
  socketPath: string,
  root: unknown,
  onClose: (event: CloseEvent) => void,
): Promise<Remote<ServerRoot>> {
  const socket = new WebSocket(`ws://${location.host}${socketPath}`);
  const closeController = new AbortController();
  socket.addEventListener('close', (event) => {
    closeController.abort();
    onClose(event);
  });
  const getServerRoot = openChannel<ServerRoot>(
    {
      send: (message) => socket.send(message),
      onMessage: (listener) => socket.addEventListener('message', (event) => listener(event.data)),
      closeSignal: closeController.signal,
    },
    root,
  );
  await new Promise((resolve) => socket.addEventListener('open', resolve));
  return getServerRoot();
}
