import type { ReactElement } from 'react';

import { Text } from '@/components';
import { useServices } from '@/context/ServicesContext';

import { BrandScreen } from './components/BrandScreen';
import { SignInButton } from './components/SignInButton';

export function SignInScreen(): ReactElement {
  const { appVersion } = useServices();
  return (
    <BrandScreen
      actions={
        <>
          <SignInButton label="Sign in with your organization" />
          <Text variant="caption" className="text-center">
            Version {appVersion}
          </Text>
        </>
      }
    >
      <Text variant="display" weight="bold" role="heading" maxFontSizeMultiplier={1.4}>
        Latchwalk
      </Text>
      <Text color="muted" className="text-center">
        {'Every door checked,\nwith or without a signal.'}
      </Text>
    </BrandScreen>
  );
}
