import type { Connectivity } from '../../src/types/adapters';
import type { FakeServer } from './FakeServer';

export class FakeConnectivity implements Connectivity {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private readonly server: FakeServer;

  constructor(server: FakeServer) {
    this.server = server;
  }

  /** Also decides whether the server is reachable. */
  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.server.isReachable = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }

  subscribe(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => {
      this.listeners.delete(listener);
    };
  }
}
