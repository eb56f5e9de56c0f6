import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';

import { useFacilitySelection } from '@/context/FacilityContext';
import { useSession } from '@/context/SessionContext';
import { useColors } from '@/theme';

import { RootStack } from './RootStack';

export function RootNavigator(): ReactElement {
  const { facility } = useFacilitySelection();
  const isExpired = useSession().session?.status === 'expired';
  const navigationRef = useNavigationContainerRef();
  const hasPrompted = useRef(false);
  const { page } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );

  const promptOncePerExpiry = useCallback(() => {
    if (!navigationRef.isReady()) return;
    if (isExpired && !hasPrompted.current) navigationRef.navigate('SessionExpired');
    hasPrompted.current = isExpired;
  }, [navigationRef, isExpired]);
  useEffect(promptOncePerExpiry, [promptOncePerExpiry]);

  // The key unmounts every screen of a facility in the render that deselects it.
  return (
    <NavigationContainer
      key={facility?.id}
      ref={navigationRef}
      theme={theme}
      onReady={promptOncePerExpiry}
    >
      <RootStack />
    </NavigationContainer>
  );
}
