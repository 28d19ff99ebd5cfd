import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../devices';
import type { BackupTarget } from '../devices/backup-target';
import type {
  ComputerAddress,
  ComputerLink,
  DiscoveredComputer,
  PairingChallenge,
  PairingOutcome,
  PairingStart,
} from '../devices/computer-link';
import type { Unsubscribe } from '../devices/io';
import { getErrorCode, PortsideError, type ErrorCode } from '../model/errors';
import { computerSchema, type Computer } from '../model/records';
import type { BackupRecords } from '../storage/backup-records';
import type { Database } from '../storage/database';
import { loadPersistentStore } from '../storage/persistent-store';
import { createBatcher } from '../support/batcher';
import type { TargetHandle } from './target-handle';

const SHARED_KEY_NAME = 'computerSharedKey';

export interface ComputerState {
  /** The connection to the paired computer. Null while it is offline. */
  target: BackupTarget | null;
  /** Why it is offline: `network`, `notPaired`, `certificateChanged` or `protocolMismatch`. */
  errorCode: ErrorCode | null;
  /** Empty unless someone is browsing. */
  discovered: DiscoveredComputer[];
}

interface ComputerDependencies {
  services: Services;
  link: ComputerLink;
  records: BackupRecords;
  installationId: string;
}

/** The one paired computer, and those on the network. */
export class Computers {
  readonly store = createStore<ComputerState>(() => ({
    target: null,
    errorCode: null,
    discovered: [],
  }));
  readonly pairing: StoreApi<{ computer: Computer | null }>;

  /** Checks the connection, and looks for the computer if there is none. Never rejects. */
  readonly refresh = createBatcher<void, void>(() => this.updateConnection());

  private readonly dependencies: ComputerDependencies;
  private browserCount = 0;
  private stopBrowsing: Unsubscribe | null = null;

  private constructor(pairing: Computers['pairing'], dependencies: ComputerDependencies) {
    this.pairing = pairing;
    this.dependencies = dependencies;
  }

  static async load(database: Database, dependencies: ComputerDependencies): Promise<Computers> {
    const schema = z.object({ computer: computerSchema.nullable() });
    const pairing = await loadPersistentStore(database, 'computer', schema, { computer: null });
    return new Computers(pairing, dependencies);
  }

  /** Keeps `discovered` current until the returned function is called. Callers share one search. */
  browse(): Unsubscribe {
    this.browserCount += 1;
    this.stopBrowsing ??= this.dependencies.link.browse((discovered) => {
      this.store.setState({ discovered });
      if (!this.store.getState().target) void this.refresh();
    });
    return () => {
      this.browserCount -= 1;
      if (this.browserCount > 0) return;
      this.stopBrowsing?.();
      this.stopBrowsing = null;
      this.store.setState({ discovered: [] });
    };
  }

  async startPairing(address: ComputerAddress): Promise<PairingStart> {
    const { services, link, installationId } = this.dependencies;
    return link.startPairing(address, { installationId, name: await services.phone.getName() });
  }

  /** On success the computer replaces the paired one. */
  async confirmPairing(challenge: PairingChallenge, pin: string): Promise<PairingOutcome> {
    const { services, link } = this.dependencies;
    const outcome = await link.confirmPairing(challenge, pin);
    if (outcome.status !== 'paired') return outcome;
    if (this.pairing.getState().computer?.id !== challenge.endpoint.id) await this.unpair();
    await services.secrets.setSecret(SHARED_KEY_NAME, outcome.sharedKey);
    const now = Date.now();
    this.pairing.setState({ computer: { ...challenge.endpoint, pairedAt: now, lastSeenAt: now } });
    this.store.setState({ target: null, errorCode: null });
    await this.refresh();
    return outcome;
  }

  /** Works while the computer is offline too. Its copies stop counting as backups. */
  async unpair(): Promise<void> {
    const { services, link, records } = this.dependencies;
    const { computer } = this.pairing.getState();
    if (!computer) return;
    const sharedKey = await services.secrets.getSecret(SHARED_KEY_NAME);
    if (sharedKey !== null && this.store.getState().target) {
      await link.unpair(computer, sharedKey).catch(services.logError);
    }
    await services.secrets.removeSecret(SHARED_KEY_NAME);
    this.pairing.setState({ computer: null });
    this.store.setState({ target: null, errorCode: null });
    await records.removeTarget(computer.id);
  }

  getHandle(computerId: string): TargetHandle | null {
    const { computer } = this.pairing.getState();
    if (computer?.id !== computerId) return null;
    const isPaired = () => this.pairing.getState().computer?.id === computerId;
    return {
      id: computerId,
      type: 'computer',
      name: computer.displayName,
      getTarget: () => (isPaired() ? this.store.getState().target : null),
      refresh: this.refresh,
      subscribe: this.store.subscribe,
    };
  }

  private async updateConnection(): Promise<void> {
    const { target } = this.store.getState();
    if (await target?.isConnected()) return;
    if (target) this.store.setState({ target: null });
    const { computer } = this.pairing.getState();
    if (!computer) return;

    const discoveredAddresses = this.store
      .getState()
      .discovered.filter(({ id }) => id === computer.id);
    for (const { host, port } of [...discoveredAddresses, computer]) {
      try {
        await this.connect(computer, { host, port });
        return;
      } catch (error) {
        this.store.setState({ errorCode: getErrorCode(error) });
      }
    }
  }

  private async connect(computer: Computer, address: ComputerAddress): Promise<void> {
    const { services, link } = this.dependencies;
    const sharedKey = await services.secrets.getSecret(SHARED_KEY_NAME);
    if (sharedKey === null)
      throw new PortsideError('notPaired', `no sharedKey for computer ${computer.id}`);
    const target = await link.connect({ ...computer, ...address }, sharedKey);
    // The user may have unpaired, or paired another computer, during the request.
    if (this.pairing.getState().computer !== computer) return;
    this.pairing.setState({ computer: { ...computer, ...address, lastSeenAt: Date.now() } });
    this.store.setState({ target, errorCode: null });
  }
}
