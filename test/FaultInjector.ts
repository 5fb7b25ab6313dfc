import { sumValues } from '../src/utils/math';
import type { FakeDevice } from './fakeDevice';
import { type FakeRequest, type FakeResponse, getByteRange } from './fakes/FakeServer';
import { corruptBytes, createPendingPromise } from './packFixtures';
import type { TestPack } from './testPack';

export const FAULT_KINDS = [
  'kill',
  'stall',
  'truncation',
  'corruption',
  'ignoredRange',
  'fullDisk',
  'newVersion',
] as const;
export type FaultKind = (typeof FAULT_KINDS)[number];

/** Makes the workers' requests overlap. */
const LATENCY_MS = 50;

export interface Fault {
  kind: FaultKind;
  /** The fault starts at the request that reaches this percentage of `downloadSize`. */
  percentage: number;
  /** How many requests for that file a stall, truncation or corruption affects. */
  repeatCount: number;
  /** How many device calls still succeed before a kill. */
  callCount: number;
}

interface InjectorOptions {
  device: FakeDevice;
  faults: Fault[];
  /** The bytes that a download without faults requests, or fewer. */
  downloadSize: number;
  newerPack: TestPack;
  scheduleKill(callCount: number): void;
}

interface KillRecord {
  /** By request path: the end of the last range requested before the kill. */
  offsets: Map<string, number>;
  /** By request path: how far before that offset the first request after the kill started. */
  repeatedBytes: Map<string, number>;
}

/** Applies `faults` to a device's pack file requests, and records which of them took effect. */
export class FaultInjector {
  readonly firedKinds = new Set<FaultKind>();

  private readonly options: InjectorOptions;
  private readonly responseFaults = new Map<string, FaultKind[]>();
  private readonly requestedOffsets = new Map<string, number>();
  /** A corrupt partial file is discarded whether or not a kill occurs. */
  private readonly corruptPaths = new Set<string>();
  private readonly kills: KillRecord[] = [];
  private readonly pendingFaults: Set<Fault>;
  private requestedBytes = 0;

  constructor(options: InjectorOptions) {
    this.options = options;
    this.pendingFaults = new Set(options.faults);
    options.device.server.packFileHandler = request => this.handleRequest(request);
  }

  recordKill() {
    this.firedKinds.add('kill');
    if (this.options.device.server.isRangeSupported) {
      const offsets = [...this.requestedOffsets].filter(([path]) => !this.corruptPaths.has(path));
      this.kills.push({ offsets: new Map(offsets), repeatedBytes: new Map() });
    }
  }

  /** For each kill: the bytes requested again, and the bytes that restarting those files would cost. */
  listKillCosts() {
    return this.kills.map(({ offsets, repeatedBytes }) => ({
      repeatedBytes: sumValues([...repeatedBytes.values()]),
      restartBytes: sumValues(Array.from(repeatedBytes.keys(), path => offsets.get(path) ?? 0)),
    }));
  }

  private startFault({ kind, repeatCount, callCount }: Fault, path: string) {
    const { device, newerPack, scheduleKill } = this.options;
    switch (kind) {
      case 'kill':
        scheduleKill(callCount);
        break;
      case 'ignoredRange':
        device.server.isRangeSupported = false;
        break;
      case 'fullDisk':
        device.fileSystem.setFreeBytes(0);
        break;
      case 'newVersion':
        device.server.publishPack(newerPack);
        this.firedKinds.add(kind);
        break;
      default:
        this.responseFaults.set(path, Array(repeatCount).fill(kind));
    }
  }

  private recordRange(path: string, start: number, end: number) {
    const kill = this.kills.at(-1);
    if (kill && !kill.repeatedBytes.has(path)) {
      kill.repeatedBytes.set(path, Math.max(0, (kill.offsets.get(path) ?? 0) - start));
    }
    if (start === 0) {
      this.corruptPaths.delete(path);
    }
    this.requestedOffsets.set(path, end);
  }

  private async handleRequest(request: FakeRequest): Promise<FakeResponse> {
    const { device, downloadSize } = this.options;
    const { status, body } = device.server.servePack(request) as {
      status: number;
      body: Uint8Array;
    };
    const range = getByteRange(request);
    this.recordRange(request.path, range?.start ?? 0, range?.end ?? body.length);
    this.requestedBytes += body.length;
    for (const fault of this.pendingFaults) {
      if (this.requestedBytes >= (fault.percentage / 100) * downloadSize) {
        this.pendingFaults.delete(fault);
        this.startFault(fault, request.path);
      }
    }
    await new Promise(resolve => setTimeout(resolve, LATENCY_MS));

    if (range && status === 200) {
      this.firedKinds.add('ignoredRange');
    }
    if ((await device.fileSystem.getFreeBytes()) < body.length) {
      this.firedKinds.add('fullDisk');
    }
    return { status, body: await this.applyResponseFault(request.path, body) };
  }

  private applyResponseFault(path: string, body: Uint8Array) {
    const kind = this.responseFaults.get(path)?.pop();
    if (!kind) {
      return body;
    }
    this.firedKinds.add(kind);
    if (kind === 'corruption') {
      this.corruptPaths.add(path);
      return corruptBytes(body);
    }
    return kind === 'truncation' ? body.subarray(0, body.length / 2) : createPendingPromise();
  }
}
