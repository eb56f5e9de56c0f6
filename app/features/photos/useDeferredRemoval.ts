import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** While `isDeferred`, holds an action that would remove the screen, and dispatches it afterward. */
export function useDeferredRemoval(isDeferred: boolean): void {
  const navigation = useNavigation();
  const deferredAction = useRef<NavigationAction>(null);

  usePreventRemove(isDeferred, ({ data }) => {
    deferredAction.current = data.action;
  });

  useEffect(() => {
    if (isDeferred || deferredAction.current === null) return;
    navigation.dispatch(deferredAction.current);
    deferredAction.current = null;
  }, [isDeferred, navigation]);
}
