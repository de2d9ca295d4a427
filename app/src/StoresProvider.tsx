import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';

import { FailureScreen } from './components/FailureScreen';
import { useServices } from './services/ServicesContext';
import { NewerFormatError } from './storage/formatVersion';
import { loadStores, type Stores } from './stores/loadStores';
import { StoresContext } from './stores/StoresContext';

const NEWER_FORMAT_FAILURE = {
  title: 'Update Tanteo',
  message: 'Your data was saved by a newer version. It is untouched; update the app to open it.',
};

const READ_FAILURE = {
  title: 'Your Data Could Not Be Opened',
  message: "This phone's storage did not respond. Nothing was deleted.",
};

/** Loads the stores and renders `children` once they are ready. The splash screen covers the wait. */
export function StoresProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [{ stores, error }, setLoadResult] = useState<{ stores?: Stores; error?: unknown }>({});

  const reloadStores = useCallback(
    () =>
      loadStores(services).then(
        (loadedStores) => setLoadResult({ stores: loadedStores }),
        (loadError: unknown) => setLoadResult({ error: loadError }),
      ),
    [services],
  );
  const context = useMemo(() => stores && { stores, reloadStores }, [stores, reloadStores]);

  useEffect(() => void reloadStores(), [reloadStores]);

  if (error) {
    const failure = error instanceof NewerFormatError ? NEWER_FORMAT_FAILURE : READ_FAILURE;
    return <FailureScreen {...failure} onRetry={reloadStores} />;
  }
  return context && <StoresContext value={context}>{children}</StoresContext>;
}
