import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components';

export function OutsideWalkBanner({ hasOpenWalk }: { hasOpenWalk: boolean }): ReactElement {
  const navigation = useNavigation();
  if (hasOpenWalk) {
    return (
      <Banner
        tone="gray"
        icon="information-circle-outline"
        message="Your open walk doesn't include this unit. Finish it, then start a walk that does to add photos or notes."
      />
    );
  }
  return (
    <Banner
      tone="blue"
      icon="walk-outline"
      message="Start a walk to add photos or notes."
      trailingLabel="Start"
      onPress={() => navigation.navigate('StartWalk')}
    />
  );
}
