import { createFakeDevice } from '../../../../test/fakeDevice';
import { createPendingPromise } from '../../../../test/packFixtures';
import type { FileSystem } from '../../../types/adapters';
import { runDownloadTask, STALL_TIMEOUT_MS } from '../runDownloadTask';

const REQUEST = { url: 'https://api.test/pack/media/a.jpg', destinationPath: '/a', headers: {} };

function startTask(implementation: FileSystem['startDownload']) {
  const { fileSystem } = createFakeDevice();
  const startDownload = jest.spyOn(fileSystem, 'startDownload').mockImplementation(implementation);
  const controller = new AbortController();
  const handleError = jest.fn();
  runDownloadTask(fileSystem, REQUEST, controller.signal).catch(handleError);
  return { controller, handleError, reportProgress: startDownload.mock.calls[0][0].onProgress };
}

it('measures the stall timeout from the last progress report', async () => {
  const cancel = jest.fn();
  const { handleError, reportProgress } = startTask(() => ({
    result: createPendingPromise(),
    cancel,
  }));

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
  reportProgress();
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
  expect(handleError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalled();
  expect(cancel).toHaveBeenCalledTimes(1);
});

it('cancels on abort and ignores later progress', async () => {
  const cancel = jest.fn();
  const { controller, reportProgress } = startTask(() => ({
    result: createPendingPromise(),
    cancel,
  }));

  controller.abort();
  await jest.advanceTimersByTimeAsync(0);
  reportProgress();

  expect(cancel).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

it('leaves no timer if the native call throws', async () => {
  const { handleError } = startTask(() => {
    throw new Error('Invalid value for toFile');
  });
  await jest.advanceTimersByTimeAsync(0);

  expect(handleError).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
