import type { ReactElement } from 'react';

import { Button, Text } from '@/components';
import { useUserData } from '@/context/UserDataContext';
import { useSyncStatus } from '@/data';
import type { RootScreenProps } from '@/navigation/routes';
import { formatCount } from '@/utils/plural';

import { BrandScreen } from './components/BrandScreen';
import { SignInButton } from './components/SignInButton';

export function SessionExpiredScreen({
  navigation,
}: RootScreenProps<'SessionExpired'>): ReactElement {
  const { user } = useUserData();
  const pendingCount = useSyncStatus((status) => status.pendingCount);
  const savedWork =
    pendingCount > 0 ? formatCount(pendingCount, 'change is', 'changes are') : 'New work is';
  return (
    <BrandScreen
      actions={
        <>
          <SignInButton label="Sign in again" />
          <Button
            label="Keep working offline"
            variant="surface"
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <Text variant="title" role="heading" className="text-center">
        Your session has expired
      </Text>
      <Text color="muted" className="text-center">
        {`${savedWork} saved on this phone and will be sent when ${user.name} signs in again.`}
      </Text>
    </BrandScreen>
  );
}
