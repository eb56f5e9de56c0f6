import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, EmptyState } from '@/components';
import { FallbackScreen } from '@/features/units/FallbackScreen';

export function NoOpenWalk({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <FallbackScreen title={title}>
      <EmptyState
        icon="walk-outline"
        title="This walk is no longer open"
        message="It may have been completed on another phone. Completed walks are in History."
      >
        <Button
          label="Go to Home"
          onPress={() =>
            navigation.dispatch(StackActions.popTo('FacilityTabs', { screen: 'Home' }))
          }
        />
      </EmptyState>
    </FallbackScreen>
  );
}
