import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { shadows } from '@/theme';

import { ContentColumn } from './ContentColumn';
import { useBottomInset } from './layoutHooks';

interface FooterBarProps {
  /** Rounded and with a shadow, as the walk runner's action bar. */
  isRaised?: boolean;
  children: ReactNode;
}

/** Holds a screen's main actions above the home indicator and the keyboard. */
export function FooterBar({ isRaised = false, children }: FooterBarProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <View
      className={isRaised ? 'rounded-t-sheet bg-surface' : 'border-t border-border bg-surface'}
      style={[{ paddingBottom: bottomInset }, isRaised && shadows.bottomBar]}
    >
      <ContentColumn className="gap-3 py-3">{children}</ContentColumn>
    </View>
  );
}
