import type { ReactElement } from 'react';

import { EmptyState } from '@/components';

import { FallbackScreen } from './FallbackScreen';

export function NoUnitSelected(): ReactElement {
  return (
    <FallbackScreen title="Unit details" hasBackButton={false}>
      <EmptyState
        icon="cube-outline"
        title="Choose a unit"
        message="Tap a unit in the list to see its details here."
      />
    </FallbackScreen>
  );
}
