import { useEffect, useState } from 'react';

/**
 * Returns the result of the latest `loadValue`, which must be memoized. The previous result stays
 * until the next one is ready; before the first it is null. A rejection goes to the error boundary.
 */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): Value | null {
  const [result, setResult] = useState<{ value: Value | null } | { error: unknown }>({
    value: null,
  });

  useEffect(() => {
    let isLatest = true;
    loadValue().then(
      value => isLatest && setResult({ value }),
      error => isLatest && setResult({ error }),
    );
    return () => {
      isLatest = false;
    };
  }, [loadValue]);

  if ('error' in result) {
    throw result.error;
  }
  return result.value;
}
