import { PackManager } from '../src/services/pack/PackManager';
import { PackStorage } from '../src/services/pack/PackStorage';
import { isRunning } from '../src/services/pack/downloadState';
import { openUserDatabase } from '../src/services/storage/userDatabase';
import type { SqlDatabase } from '../src/types/adapters';
import type { FakeDevice } from './fakeDevice';
import { createPendingPromise } from './packFixtures';

const MAX_TIMER_COUNT = 20_000;

/** Runs the fake timers until `isDone` returns true. */
export async function waitUntil(isDone: () => boolean) {
  for (let timerCount = 0; !isDone(); timerCount++) {
    if (timerCount === MAX_TIMER_COUNT) {
      throw new Error(`isDone is still false after ${MAX_TIMER_COUNT} timers`);
    }
    await jest.advanceTimersToNextTimerAsync();
  }
}

/** One launch of the pack services. After a kill, none of its code reaches the device again. */
export class PackProcess {
  readonly manager: PackManager;
  isKilled = false;

  private readonly device: FakeDevice;
  private remainingCallCount = Infinity;

  private constructor(device: FakeDevice, database: SqlDatabase) {
    this.device = device;
    this.manager = new PackManager({
      storage: new PackStorage(this.interceptCalls(device.fileSystem)),
      sqlite: this.interceptCalls(device.sqlite),
      database: this.interceptCalls(database),
      httpClient: device.server.httpClient,
    });
  }

  static async launchOn(device: FakeDevice) {
    const packProcess = new PackProcess(device, await openUserDatabase(device.sqlite));
    await packProcess.manager.restoreState();
    return packProcess;
  }

  get state() {
    return this.manager.store.getState();
  }

  waitUntilStopped() {
    return waitUntil(() => this.isKilled || !isRunning(this.state.download));
  }

  runDownload() {
    this.manager.startDownload();
    return this.waitUntilStopped();
  }

  killNow() {
    this.isKilled = true;
    jest.clearAllTimers();
  }

  /** Kills the process during the device call that follows the next `callCount` calls. */
  scheduleKill(callCount: number) {
    this.remainingCallCount = callCount;
  }

  private interceptCalls<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get: (_target, name) => {
        const member = Reflect.get(target, name);
        return typeof member === 'function'
          ? (...parameters: string[]) =>
              this.handleCall(name, parameters, () => member.apply(target, parameters))
          : member;
      },
    });
  }

  private handleCall(name: string | symbol, parameters: string[], invokeMethod: () => unknown) {
    if (!this.isKilled && this.remainingCallCount-- === 0) {
      this.killNow();
      if (name === 'appendFile') {
        this.appendHalfOfFile(parameters[0], parameters[1]);
      }
    }
    if (!this.isKilled) {
      return invokeMethod();
    }
    const result = createPendingPromise();
    return name === 'startDownload' ? { result, cancel() {} } : result;
  }

  /** An append is not atomic, so a kill can leave a prefix of it. */
  private appendHalfOfFile(sourcePath: string, targetPath: string) {
    const { files } = this.device.fileSystem;
    const bytes = files.get(sourcePath)!;
    const parts = [files.get(targetPath) ?? Buffer.alloc(0), bytes.subarray(0, bytes.length / 2)];
    files.set(targetPath, Buffer.concat(parts));
  }
}
