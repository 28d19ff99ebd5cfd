import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { PermissionStatus } from '@portside/core';
import { DEFAULT_DEMO_LIBRARY, writeDemoLibrary } from '../../fakes/demo/demo-library';
import { openPersistentMap } from '../../fakes/persistent-map';
import { type Simulation, startSimulation } from './simulation';

export interface Directories {
  stateDirectory: string;
  libraryDirectory?: string;
  driveDirectory?: string;
}

const DRIVE_BYTES_PER_SECOND = 150e6;

async function prepareDemoLibrary(stateDirectory: string): Promise<string> {
  const directory = path.join(stateDirectory, 'demo-library');
  if (!existsSync(directory)) {
    console.log('Drawing the demo library…');
    await writeDemoLibrary(`${directory}.partial`, DEFAULT_DEMO_LIBRARY);
    await rename(`${directory}.partial`, directory);
  }
  return directory;
}

function getSimulatedDirectory(stateDirectory: string, ...segments: string[]): string {
  return path.join(stateDirectory, 'simulated', ...segments);
}

/** Starts the phone that keeps its state between runs. Its user answers each system prompt. */
export async function startPersistentSimulation(directories: Directories): Promise<Simulation> {
  const { stateDirectory, libraryDirectory, driveDirectory } = directories;
  const phoneDirectory = getSimulatedDirectory(stateDirectory, 'phone');
  const savedStatuses = openPersistentMap<PermissionStatus>(
    path.join(phoneDirectory, 'permissions.jsonl'),
  );
  const simulation = await startSimulation({
    stateDirectory: phoneDirectory,
    libraryDirectory: libraryDirectory ?? (await prepareDemoLibrary(stateDirectory)),
    driveDirectory: driveDirectory ?? getSimulatedDirectory(stateDirectory, 'drive'),
    companionDirectory: getSimulatedDirectory(stateDirectory, 'companion'),
    drive: { bytesPerSecond: DRIVE_BYTES_PER_SECOND, ...(driveDirectory && { totalBytes: null }) },
    prompts: { deletion: 'pending', permission: 'pending', drivePicker: 'pending' },
    permissions: {
      photos: 'undetermined',
      camera: 'undetermined',
      microphone: 'undetermined',
      contacts: 'undetermined',
      notifications: 'undetermined',
      ...Object.fromEntries(savedStatuses.values),
    },
  });
  simulation.controls.subscribe(() => {
    const statuses = Object.entries(simulation.controls.permissions.getStatuses());
    const changes = statuses.filter(([name, status]) => savedStatuses.values.get(name) !== status);
    if (changes.length > 0) savedStatuses.update(changes);
  });
  return simulation;
}

export async function erasePersistentSimulation({ stateDirectory }: Directories): Promise<void> {
  await rm(getSimulatedDirectory(stateDirectory), { recursive: true, force: true, maxRetries: 3 });
}
