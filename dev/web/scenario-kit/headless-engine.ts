import { type BackupRequest, createEngine, type Engine, type Services } from '@portside/core';
import { createComputerLink } from '@portside/protocol';
import type { Simulation } from '../server/simulation';
import type { Scenario } from './scenario';

/** The PIN that the companion shows in every scenario. */
export const SCENARIO_PIN = '482916';

/** Runs `operation` on an engine with no UI, whose drive is connected, and saves its records. */
export async function runEngine(
  services: Services,
  operation: (engine: Engine) => unknown,
): Promise<void> {
  const engine = await createEngine(services, createComputerLink(services));
  try {
    await Promise.all([engine.drives.refresh(), engine.computers.refresh()]);
    await operation(engine);
  } finally {
    await engine.dispose();
  }
}

function getDriveId(engine: Engine): string {
  const { connection, errorCode } = engine.drives.store.getState();
  if (!connection) throw new Error(`no drive is connected (errorCode ${errorCode})`);
  return connection.driveId;
}

/** By default an offload of the whole library to the connected drive, with no deletion. */
export function backUpLibrary(engine: Engine, request: Partial<BackupRequest> = {}) {
  const targetId = request.targetId ?? getDriveId(engine);
  return engine.backups.start({
    kind: 'offload',
    assetIds: null,
    deletion: 'never',
    ...request,
    targetId,
  });
}

/** Brings the app's stored data to the `settings`, `drive` and `computer` of `scenario`. */
export async function seedAppData(
  scenario: Scenario,
  { services, controls, companion }: Simulation,
): Promise<void> {
  const { drive = 'known', computer = 'discovered' } = scenario;
  if (drive !== 'known') controls.drive.remove();
  if (computer === 'none') controls.discovery.setServices([]);
  await runEngine(services, async (engine) => {
    engine.settings.update({
      hasCompletedOnboarding: true,
      autoBackupOnConnect: false,
      ...scenario.settings,
    });
    if (drive === 'known') engine.drives.updateDrive(getDriveId(engine), { isKnown: true });
    if (computer !== 'paired') return;
    const pairing = await engine.computers.startPairing(companion.service);
    if (pairing.status !== 'started') throw new Error(`pairing status is ${pairing.status}`);
    await engine.computers.confirmPairing(pairing.challenge, SCENARIO_PIN);
  });
  if (drive === 'new') controls.drive.plug();
}
