function createAbortError(): Error {
  return new Error('The pack operation was aborted');
}

export function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw createAbortError();
  }
}

/** Settles like `promise`, but rejects as soon as `signal` aborts. */
export function rejectOnAbort<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(createAbortError());
    signal.addEventListener('abort', handleAbort);
    promise.finally(() => signal.removeEventListener('abort', handleAbort)).then(resolve, reject);
    assertNotAborted(signal);
  });
}

/** Resolves after `delayMs`, or rejects as soon as `signal` aborts. */
export function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  const delay = new Promise<void>(resolve => {
    timer = setTimeout(resolve, delayMs);
  });
  return rejectOnAbort(delay, signal).finally(() => clearTimeout(timer));
}
