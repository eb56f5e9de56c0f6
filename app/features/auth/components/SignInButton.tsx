import type { ReactElement } from 'react';

import { ERROR_MESSAGES } from '@/api/errorMessages';
import { Banner, Button, type BannerProps } from '@/components';

import type { SignInFailure } from '../signInFlow';
import { useSignIn } from '../useSignIn';

const failureBanners: Record<SignInFailure, BannerProps> = {
  offline: { tone: 'amber', icon: 'cloud-offline-outline', message: 'Connect to sign in' },
  inactive: {
    tone: 'red',
    icon: 'close-circle-outline',
    title: ERROR_MESSAGES.account_inactive,
    message: 'Ask your administrator for access.',
  },
  noFacilities: {
    tone: 'amber',
    icon: 'business-outline',
    title: 'No facilities assigned',
    message: 'Ask your administrator to assign one, then sign in again.',
  },
  unknownLink: {
    tone: 'amber',
    icon: 'link-outline',
    message: "That sign-in didn't start on this phone. Use the button below.",
  },
  providerUnavailable: {
    tone: 'amber',
    icon: 'time-outline',
    message: ERROR_MESSAGES.provider_unavailable,
  },
  rateLimited: {
    tone: 'amber',
    icon: 'time-outline',
    message: 'Too many sign-in attempts. Wait a minute, then try again.',
  },
  failed: {
    tone: 'red',
    icon: 'alert-circle-outline',
    message: ERROR_MESSAGES.sign_in_failed,
  },
};

export function SignInButton({ label }: { label: string }): ReactElement {
  const { isBusy, failure, signIn } = useSignIn();
  return (
    <>
      {failure && <Banner {...failureBanners[failure]} isAnnounced />}
      <Button label={label} isLoading={isBusy} onPress={signIn} />
    </>
  );
}
