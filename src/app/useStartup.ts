import {useEffect, useState} from 'react';

import type {Adapters} from '../platform/Adapters';
import {createServices, disposeServices, type Services} from '../services/createServices';

type Startup =
  {status: 'loading'} | {status: 'failed'; retryStartup: () => void} | {status: 'ready'; services: Services};

/** Creates the services, and disposes of them on unmount. */
export function useStartup(adapters: Adapters): Startup {
  const [startup, setStartup] = useState<Startup>({status: 'loading'});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const servicesPromise = createServices(adapters).catch(() => null);
    const retryStartup = (): void => setAttemptCount(attemptCount + 1);
    servicesPromise.then(services =>
      setStartup(services ? {status: 'ready', services} : {status: 'failed', retryStartup}),
    );
    return () => {
      servicesPromise.then(services => services && disposeServices(services));
    };
  }, [adapters, attemptCount]);

  return startup;
}
