import { errorCodeSchema, PortsideError } from '@portside/core';
import { createBirpc } from 'birpc';
import { parse, stringify } from 'devalue';

/** What a `Value` is on the other end of a channel: every function has become asynchronous. */
export type Remote<Value> = Value extends (...parameters: infer Parameters) => infer Result
  ? (...parameters: Parameters) => Promise<Awaited<Result>>
  : Value extends object
    ? { [Key in keyof Value]: Remote<Value[Key]> }
    : Value;

type AnyFunction = (...parameters: unknown[]) => unknown;

interface Endpoint {
  getRoot(): unknown;
  invoke(functionId: number, parameters: unknown[]): unknown;
  release(functionId: number): void;
}

interface Socket {
  send(message: string): void;
  onMessage(listener: (message: string) => void): void;
  /** Aborts when the socket closes. */
  closeSignal: AbortSignal;
}

/**
 * Offers `root` to the other end of `socket`, and returns a function that fetches the other end's.
 * Functions, promises and abort signals cross by reference, and a `PortsideError` keeps its code.
 *
 * A closed socket acts like a killed process: signals received from it abort, and calls to it
 * never settle.
 */
export function openChannel<RemoteRoot>(
  socket: Socket,
  root: unknown,
): () => Promise<Remote<RemoteRoot>> {
  const localFunctions = new Map<number, AnyFunction>();
  let lastFunctionId = 0;
  const collectedProxies = new FinalizationRegistry<number>((id) => void rpc.release(id));

  function registerFunction(localFunction: AnyFunction): number {
    localFunctions.set(++lastFunctionId, localFunction);
    return lastFunctionId;
  }

  function createProxy(functionId: number): AnyFunction {
    const proxy = (...parameters: unknown[]) => rpc.invoke(functionId, parameters);
    collectedProxies.register(proxy, functionId);
    return proxy;
  }

  const reducers = {
    Function: (value: unknown) =>
      typeof value === 'function' && registerFunction(value as AnyFunction),
    Promise: (value: unknown) => value instanceof Promise && [() => value],
    AbortSignal: (value: unknown) =>
      value instanceof AbortSignal && [
        value.aborted,
        (listener: () => void) =>
          value.aborted ? listener() : value.addEventListener('abort', () => listener()),
      ],
    Error: (value: unknown) =>
      value instanceof Error && [value.message, value instanceof PortsideError && value.code],
  };

  const revivers = {
    Function: createProxy,
    Promise: ([getResult]: [AnyFunction]) => getResult(),
    AbortSignal: ([isAborted, subscribe]: [boolean, (listener: () => void) => void]) => {
      if (isAborted) return AbortSignal.abort();
      const controller = new AbortController();
      subscribe(() => controller.abort());
      return AbortSignal.any([controller.signal, socket.closeSignal]);
    },
    Error: ([message, code]: [string, string | false]) =>
      code ? new PortsideError(errorCodeSchema.parse(code), message) : new Error(message),
  };

  const rpc = createBirpc<Endpoint, Endpoint>(
    {
      getRoot: () => root,
      invoke: (functionId, parameters) => localFunctions.get(functionId)?.(...parameters),
      release: (functionId) => void localFunctions.delete(functionId),
    },
    {
      post: (message: string) => socket.closeSignal.aborted || socket.send(message),
      on: socket.onMessage,
      serialize: (message) => stringify(message, reducers),
      deserialize: (message) => parse(message, revivers),
      // A system prompt or a large copy takes as long as it takes.
      timeout: -1,
    },
  );
  return () => rpc.getRoot() as Promise<Remote<RemoteRoot>>;
}
