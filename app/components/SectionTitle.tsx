import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  /** Set where the parent adds no 12 dp gap, as in a ScreenList of ListCardItems. */
  hasOwnSpacing?: boolean;
}

export function SectionTitle({ title, hasOwnSpacing = false }: SectionTitleProps): ReactElement {
  return (
    <Text
      variant="label"
      color="muted"
      role="heading"
      style={{ fontSize: 13, letterSpacing: 0.4 }}
      className={clsx('px-1 uppercase', hasOwnSpacing ? 'pb-2 pt-4' : '-mb-1 pt-1')}
    >
      {title}
    </Text>
  );
}
