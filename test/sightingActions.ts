import type { DailySighting } from '../src/types/api';
import { buildDailySighting, publishFeed } from './dailyFeed';
import { createDeviceWithPack, launchApp, openTab } from './renderApp';

/** Launches the app on the Map tab while the server publishes `items`. */
export async function launchWithFeed(items: DailySighting[] = [buildDailySighting()]) {
  const device = await createDeviceWithPack();
  publishFeed(device.server, items);
  await launchApp(device);
  return device;
}

export async function openSightings(items?: DailySighting[]) {
  const device = await launchWithFeed(items);
  await openTab('Sightings');
  return device;
}
