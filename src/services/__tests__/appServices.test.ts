import { createFakeDevice } from '../../../test/fakeDevice';
import { getAppServices } from '../appServices';

it('reuses the services when the app is remounted', async () => {
  const device = createFakeDevice();

  const services = await getAppServices(device, device.server.httpClient);

  expect(await getAppServices(device, device.server.httpClient)).toBe(services);
});

it('starts again after a failed start', async () => {
  const device = createFakeDevice();
  device.sqlite.failingPattern = /preferences/;
  await expect(getAppServices(device, device.server.httpClient)).rejects.toThrow('disk I/O error');

  device.sqlite.failingPattern = null;

  await expect(getAppServices(device, device.server.httpClient)).resolves.toHaveProperty(
    'packManager',
  );
});
