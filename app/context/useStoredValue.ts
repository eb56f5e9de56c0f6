import { useCallback, useEffect, useState } from 'react';

import { useServices } from './ServicesContext';

/**
 * State that persists as JSON in the key-value store: undefined while loading, null when unset.
 * It is for preferences only, because a storage failure leaves the value in memory unreported.
 */
export function useStoredValue<Value>(
  key: string,
): [Value | null | undefined, (value: Value | null) => void] {
  const { keyValueStore } = useServices();
  const [value, setValue] = useState<Value | null>();

  useEffect(() => {
    keyValueStore
      .getItem(key)
      .then((json) => setValue(json === null ? null : (JSON.parse(json) as Value)))
      .catch(() => setValue(null));
  }, [keyValueStore, key]);

  const storeValue = useCallback(
    (nextValue: Value | null) => {
      setValue(nextValue);
      const write =
        nextValue === null
          ? keyValueStore.removeItem(key)
          : keyValueStore.setItem(key, JSON.stringify(nextValue));
      write.catch(() => undefined);
    },
    [keyValueStore, key],
  );

  return [value, storeValue];
}
