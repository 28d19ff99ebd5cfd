import { createEngine, type BackupRequest, type Engine } from '@portside/core';
import { createComputerLink } from '@portside/protocol';
import { waitForProgress } from '../engine/test-engine';
import { createRandom } from '../../dev/fakes/demo/random';
import * as oracle from './backup-oracle';
import { createCallHandler, type ScheduledEvent } from './events';
import type { CreateFaultTarget, FaultTarget } from './fault-target';
import { createInjector, type Injector } from './injector';
import type { GetRandomInteger } from './memory-medium';
import { createMemoryPhone, type AssetTemplate, type MemoryPhone } from './memory-phone';

/** A session that stays paused, as for a drive that has lost its identity, is then cancelled. */
const MAX_RESUME_COUNT = 8;

export interface SessionPlan {
  /** Offload Now with deletion by default. `pendingDeletion` finishes a waiting deletion. */
  request?: Partial<BackupRequest> | 'pendingDeletion';
  events?: ScheduledEvent[];
}

/** One phone and one target, across any number of launches of the app. */
export class Simulation {
  readonly phone: MemoryPhone;
  readonly injector: Injector;
  readonly getRandomInteger: GetRandomInteger;
  readonly violations: string[] = [];
  readonly firedEventKinds: string[] = [];
  readonly corruptedContents = new Set<string>();
  hasCorruptedIndex = false;
  hasDroppedRename = false;
  target: FaultTarget;
  engine: Engine | null = null;
  private appProcess = { isKilled: false };

  private constructor(templates: readonly AssetTemplate[], seed: number) {
    const getRandomNumber = createRandom(seed);
    this.getRandomInteger = (limit) => Math.floor(getRandomNumber(0, limit));
    this.injector = createInjector(this.getRandomInteger);
    this.phone = createMemoryPhone(templates);
    this.phone.onDeletion = (assets) =>
      this.violations.push(...oracle.checkAssetsAreWhole(this.target.readFiles('flushed'), assets));
  }

  static async create(createTarget: CreateFaultTarget, templates: AssetTemplate[], seed: number) {
    const simulation = new Simulation(templates, seed);
    simulation.target = await createTarget(simulation);
    return simulation;
  }

  killApp(): void {
    this.appProcess.isKilled = true;
  }

  /** Launches the app unless it runs, runs one session, and checks what must hold after any run. */
  async runSession({ request = {}, events = [] }: SessionPlan = {}) {
    const { phone, injector, target } = this;
    await target.plug();
    Object.assign(phone, { lifecycleState: 'active', declinesDeletion: false });
    injector.arm(new Map(events.map((event) => [event.callIndex, createCallHandler(this, event)])));
    const firedCount = this.firedEventKinds.length;
    const result = await this.startSession(request).catch((error: unknown) => {
      // A fault may stop the launch or the connection.
      if (this.firedEventKinds.length === firedCount) throw error;
      return null;
    });
    const callNames = injector.getCallNames();
    injector.arm();
    if (this.appProcess.isKilled) await this.quitApp();

    const isKnownContent = (text: string) =>
      phone.contents.has(text) || this.corruptedContents.has(text);
    this.violations.push(
      ...oracle.checkAssetsAreWhole(target.readFiles('flushed'), phone.deletedAssets),
      ...oracle.checkNoPartialFile(target.readFiles('current'), isKnownContent),
    );
    return { result, callNames };
  }

  /** One run without faults, after a new launch, has to finish the job. */
  async recover(): Promise<void> {
    await this.quitApp();
    // Nothing notices the temporary file of such a rename until its volume is opened again.
    if (this.hasDroppedRename) this.target.cutPower();
    const { result } = await this.runSession();
    const files = this.target.readFiles('current');
    const divergedIds = this.phone.hasDivergedDuplicate ? this.phone.duplicateIds : [];
    const uniqueFiles = [...files].filter(
      ([, bytes]) => !divergedIds.includes(String(bytes).split(' ')[0]),
    );
    this.violations.push(
      ...(result.session.state === 'completed' ? [] : [`recovery ${result.session.state}`]),
      ...[...this.phone.assets.keys()].map((assetId) => `${assetId} is still on the phone`),
      ...oracle.checkNoDuplicate(new Map(uniqueFiles), this.corruptedContents),
      ...oracle.checkNoSharedStem(files),
      ...oracle.checkNoTemporaryFile(files),
      ...(this.hasCorruptedIndex ? [] : oracle.checkChecksums(files)),
    );
  }

  async quitApp(): Promise<void> {
    await this.engine?.dispose();
    this.killApp();
    this.engine = null;
  }

  async close(): Promise<void> {
    await this.quitApp();
    await this.target.close();
  }

  private launchApp(): Promise<Engine> {
    this.killApp();
    this.appProcess = { isKilled: false };
    const devices = Object.entries(this.phone.devices).map(([name, device]) => {
      return [name, this.injector.wrapDevice(name, device, this.appProcess)];
    });
    const services = {
      ...Object.fromEntries(devices),
      ...this.target.createServices(this.appProcess),
      lifecycle: this.phone.lifecycle,
      logError() {},
    };
    return createEngine(services, createComputerLink(services));
  }

  private async startSession(request: SessionPlan['request']) {
    const engine = (this.engine ??= await this.launchApp());
    engine.settings.update({ deleteAfterTransfer: true });
    const targetId = await this.target.connect(engine);
    const defaults = { kind: 'offload', targetId, assetIds: null, deletion: 'bySetting' } as const;
    engine.sessions.dismissSummary();
    const result =
      request === 'pendingDeletion'
        ? engine.backups.finishPendingDeletion()
        : engine.backups.start({ ...defaults, ...request });

    for (let resumeCount = 0; engine.sessions.isBusy; resumeCount += 1) {
      const pause = waitForProgress(engine, ({ session }) => session.state === 'paused');
      await Promise.race([result, pause]);
      if (this.appProcess.isKilled || resumeCount === MAX_RESUME_COUNT) break;
      if (!engine.sessions.isBusy) break;
      await this.target.plug();
      await engine.sessions.resume();
    }
    await engine.sessions.cancel();
    return result;
  }
}
