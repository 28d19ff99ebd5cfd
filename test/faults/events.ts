import { PortsideError } from '@portside/core';
import type { CallHandler, DeviceCall } from './injector';
import type { Simulation } from './simulation';

type EventHandler = (simulation: Simulation, call: DeviceCall) => Promise<unknown>;

function createError({ name }: DeviceCall): PortsideError {
  const code = name.startsWith('transport.') ? 'network' : 'ioError';
  return new PortsideError(code, `injected failure of ${name}`);
}

const halveText = (text: string) => text.slice(0, text.length / 2);

/** Overwrites one character, as a bad sector does. */
function corruptText({ getRandomInteger }: Simulation, text: string): string {
  const index = getRandomInteger(Math.max(1, text.length));
  return `${text.slice(0, index)}\0${text.slice(index + 1)}`;
}

function corruptFile(simulation: Simulation, path: string): void {
  const { target, phone } = simulation;
  const content = target.readFiles('current').get(path)?.toString();
  const isOnlyCopy = phone.deletedAssets.some(({ resources }) =>
    resources.some(({ bytes }) => bytes.toString() === content),
  );
  if (!content || isOnlyCopy || !target.canCorruptFile(path)) return;
  const corruptedContent = corruptText(simulation, content);
  // A corrupted temporary file must never get a final name.
  if (path.startsWith('Media/')) simulation.corruptedContents.add(corruptedContent);
  target.overwriteFile(path, Buffer.from(corruptedContent));
}

/** Leaves the first half of a write's bytes. Other calls have no effect. */
async function invokePartially({ target }: Simulation, call: DeviceCall): Promise<void> {
  const [first, second] = call.args as string[];
  if (call.name === 'volume.appendText') await call.invoke([first, halveText(second)]);
  if (call.name !== 'volume.writeFile') return;
  await call.invoke();
  const content = target.readFiles('current').get(second)!.toString();
  target.overwriteFile(second, Buffer.from(halveText(content)));
}

/** Each call that moves bytes, made to report success with the wrong ones. */
export const CORRUPTIONS: Record<string, EventHandler> = {
  async 'volume.writeFile'(simulation, { invoke, args }) {
    const digest = await invoke();
    corruptFile(simulation, args[1]);
    return digest;
  },
  'volume.hashFile'(simulation, { invoke, args }) {
    corruptFile(simulation, args[0]);
    return invoke();
  },
  'volume.appendText'(simulation, { invoke, args: [path, text] }) {
    simulation.hasCorruptedIndex = true;
    return invoke([path, corruptText(simulation, text)]);
  },
  async 'volume.readText'(simulation, { invoke }) {
    simulation.hasCorruptedIndex = true;
    return corruptText(simulation, await invoke());
  },
  'volume.moveFile': async (simulation) => void (simulation.hasDroppedRename = true),
  'storage.setItem': (simulation, { invoke, args: [key, value] }) =>
    invoke([key, corruptText(simulation, value)]),
  'storage.getItem': async (simulation, { invoke }) =>
    corruptText(simulation, (await invoke()) ?? ''),
  async 'transport.sendRequest'(simulation, { invoke }) {
    const response = await invoke();
    return { ...response, body: corruptText(simulation, response.body) };
  },
};

function interruptCall(interrupt: (simulation: Simulation) => void): EventHandler {
  return async (simulation, call) => {
    await invokePartially(simulation, call);
    interrupt(simulation);
    throw createError(call);
  };
}

function runBeforeCall(action: (simulation: Simulation) => void): EventHandler {
  return (simulation, call) => {
    // What happens while the system's prompt is open is out of the app's reach.
    if (call.name !== 'photoLibrary.deleteAssets') action(simulation);
    return call.invoke();
  };
}

function changeRandomAsset(change: 'editAsset' | 'addToAlbum'): EventHandler {
  return runBeforeCall(({ phone, getRandomInteger }) => {
    const assets = [...phone.assets.values()];
    if (assets.length > 0) phone[change](assets[getRandomInteger(assets.length)]);
  });
}

export const FAULTS = {
  error: interruptCall(() => {}),
  async errorAfterEffect(_simulation, call) {
    await call.invoke();
    throw createError(call);
  },
  async unplug(simulation, call) {
    await invokePartially(simulation, call);
    simulation.target.unplug();
    return call.invoke();
  },
  kill: interruptCall((simulation) => simulation.killApp()),
  powerLoss: interruptCall((simulation) => {
    simulation.killApp();
    simulation.target.cutPower();
  }),
  corruption: (simulation, call) => CORRUPTIONS[call.name]?.(simulation, call) ?? call.invoke(),
} satisfies Record<string, EventHandler>;

export const USER_ACTIONS = {
  edit: changeRandomAsset('editAsset'),
  albumChange: changeRandomAsset('addToAlbum'),
  pause: runBeforeCall(({ engine }) => engine?.sessions.pause()),
  cancel: runBeforeCall(({ engine }) => void engine?.sessions.cancel()),
  background: runBeforeCall(({ phone }) => (phone.lifecycleState = 'background')),
  decline: runBeforeCall(({ phone }) => (phone.declinesDeletion = true)),
} satisfies Record<string, EventHandler>;

export interface ScheduledEvent {
  callIndex: number;
  kind: keyof typeof FAULTS | keyof typeof USER_ACTIONS;
}

export function createCallHandler(simulation: Simulation, { kind }: ScheduledEvent): CallHandler {
  return (call) => {
    simulation.firedEventKinds.push(kind);
    return { ...FAULTS, ...USER_ACTIONS }[kind](simulation, call);
  };
}
