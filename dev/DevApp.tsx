// The app with one-tap test logins over it while nobody is signed in.
import { use, useMemo, useState } from 'react';
import { App } from '../App';
import type { Services } from '../services/types';
import { TestLogins } from './TestLogins';

export interface DevEnvironment {
  services: Services;
  showsTestLogins: boolean;
}

function AppWithTestLogins({ services, showsTestLogins }: DevEnvironment) {
  const [hasToken, setHasToken] = useState(() => services.tokenStorage.readToken() !== null);
  const [startCount, setStartCount] = useState(0);

  const observedServices = useMemo<Services>(
    () => ({
      ...services,
      tokenStorage: {
        readToken: () => services.tokenStorage.readToken(),
        async writeToken(token) {
          await services.tokenStorage.writeToken(token);
          setHasToken(token !== null);
        },
      },
    }),
    [services],
  );

  /** Restarts the app, which then finds the token as it does after any sign-in. */
  async function restartWithToken(token: string) {
    await observedServices.tokenStorage.writeToken(token);
    setStartCount((count) => count + 1);
  }

  return (
    <>
      <App key={startCount} services={observedServices} />
      {showsTestLogins && !hasToken && <TestLogins apiUrl={services.apiUrl} onToken={restartWithToken} />}
    </>
  );
}

/** `environment` resolves to null for the page around the preview's phone frame, which shows no app itself. */
export function DevApp({ environment }: { environment: Promise<DevEnvironment | null> }) {
  const resolvedEnvironment = use(environment);
  return resolvedEnvironment && <AppWithTestLogins {...resolvedEnvironment} />;
}
