import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';

import {
  completeSignIn,
  getSignInFailure,
  hasSignInAttempt,
  isSignInRedirect,
  startSignIn,
  type SignInFailure,
} from './signInFlow';

interface SignInState {
  isBusy: boolean;
  failure: SignInFailure | null;
  signIn: () => void;
}

export function useSignIn(): SignInState {
  const services = useServices();
  const { startSession } = useSession();
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const runningStepCount = useRef(0);
  const lastRedirectUrl = useRef<string | null>(null);

  const runStep = useCallback(async (step: () => Promise<void>) => {
    runningStepCount.current += 1;
    setIsBusy(true);
    setFailure(null);
    await step().catch((error: unknown) => setFailure(getSignInFailure(error)));
    runningStepCount.current -= 1;
    setIsBusy(runningStepCount.current > 0);
  }, []);

  // One redirect can arrive twice: as the browser's result and as a link.
  const handleRedirect = useCallback(
    async (url: string | null) => {
      if (url === null || url === lastRedirectUrl.current || !isSignInRedirect(services, url))
        return;
      lastRedirectUrl.current = url;
      await runStep(async () => startSession(await completeSignIn(services, url)));
    },
    [services, startSession, runStep],
  );

  useEffect(() => {
    // The launch URL stays the same for the life of the process, long after its sign-in is over.
    async function resumeAttempt(): Promise<void> {
      if (await hasSignInAttempt(services))
        await handleRedirect(await services.links.getInitialUrl());
    }
    resumeAttempt().catch(() => undefined);
    return services.links.subscribe((url) => void handleRedirect(url));
  }, [services, handleRedirect]);

  useEffect(
    () =>
      services.network.subscribe((isConnected) => {
        if (isConnected) setFailure((current) => (current === 'offline' ? null : current));
        else setFailure((current) => current ?? 'offline');
      }),
    [services],
  );

  function signIn(): void {
    if (runningStepCount.current > 0) return;
    lastRedirectUrl.current = null;
    void runStep(async () => handleRedirect(await startSignIn(services)));
  }

  return { isBusy, failure, signIn };
}
