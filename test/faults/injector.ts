import { setImmediate as waitForTick } from 'node:timers/promises';
import { PortsideError } from '@portside/core';
import type { GetRandomInteger } from './memory-medium';

export interface DeviceCall {
  /** Such as `volume.writeFile`. */
  name: string;
  args: unknown[];
  /** Runs the real method, with `args` unless it is given others. */
  invoke(args?: unknown[]): Promise<unknown>;
}

/** Runs in place of one call. */
export type CallHandler = (call: DeviceCall) => Promise<unknown>;

export type Injector = ReturnType<typeof createInjector>;

const MAX_DELAY_TICK_COUNT = 3;

/** Numbers the calls to every device, in an order that `getRandomInteger` shuffles. */
export function createInjector(getRandomInteger: GetRandomInteger) {
  let handlers = new Map<number, CallHandler>();
  let callNames: string[] = [];

  async function runCall(call: DeviceCall, owner: { isKilled: boolean }) {
    // The engine's checks hold up to the prompt, so nothing may happen between them and its call.
    const isPrompt = call.name === 'photoLibrary.deleteAssets';
    const tickCount = isPrompt ? 0 : 1 + getRandomInteger(MAX_DELAY_TICK_COUNT);
    for (let tick = 0; tick < tickCount; tick += 1) await waitForTick();
    if (owner.isKilled) throw new PortsideError('interrupted', `${call.name} after a kill`);
    const handler = handlers.get(callNames.length);
    callNames.push(call.name);
    return handler ? handler(call) : call.invoke();
  }

  return {
    /** Restarts the numbering. The keys of `nextHandlers` are call indexes. */
    arm(nextHandlers = new Map<number, CallHandler>()) {
      handlers = nextHandlers;
      callNames = [];
    },
    getCallNames: () => [...callNames],
    /** Once `owner` is killed, its calls have no effect. */
    wrapDevice<Device extends object>(deviceName: string, device: Device, owner): Device {
      const methods = Object.entries(device).map(([methodName, method]) => {
        const name = `${deviceName}.${methodName}`;
        const callMethod = (...args: unknown[]) =>
          runCall({ name, args, invoke: (callArgs = args) => method(...callArgs) }, owner);
        return [methodName, callMethod];
      });
      return Object.fromEntries(methods);
    },
  };
}
