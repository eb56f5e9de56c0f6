import type { ReactElement, ReactNode } from 'react';

import { Header, Screen, ScreenScroll } from '@/components';

import { UnitsUnavailable } from './UnitsUnavailable';

interface FallbackScreenProps {
  title: string;
  hasBackButton?: boolean;
  /** An empty state. Defaults to the state of the facility's download. */
  children?: ReactNode;
}

/** A screen whose unit or walk is loading or absent. */
export function FallbackScreen({
  title,
  hasBackButton = true,
  children = <UnitsUnavailable />,
}: FallbackScreenProps): ReactElement {
  return (
    <Screen>
      <Header title={title} hasBackButton={hasBackButton} />
      <ScreenScroll>{children}</ScreenScroll>
    </Screen>
  );
}
