import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, EmptyState } from '@/components';

/** Replaces content that has no cached copy while the session is expired. */
export function SignInRequiredState({ subject }: { subject: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="log-in-outline"
      tone="amber"
      title="Sign in to continue"
      message={`Sign in again to download ${subject}.`}
    >
      <Button label="Sign in" onPress={() => navigation.navigate('SessionExpired')} />
    </EmptyState>
  );
}
