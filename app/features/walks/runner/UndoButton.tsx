import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { Icon, Text, Touchable, useIsLargeText } from '@/components';
import { hasLongNumber } from '@/features/units/unitLabels';

import { ACTION_BAR_MAX_FONT_SCALE } from '../check/ActionButton';
import { useRunner, useRunnerState } from './RunnerContext';

export function UndoButton(): ReactElement {
  const runner = useRunner();
  const isLargeText = useIsLargeText();
  const unit = useRunnerState(({ undoEntries }) => undoEntries[undoEntries.length - 1]?.unit);
  const label = unit ? `Undo ${unit.number}` : 'Undo';
  const isShortened = isLargeText || (unit && hasLongNumber(unit));
  return (
    <Touchable
      aria-label={label}
      disabled={!unit}
      onPress={() => runner.undoLastChange()}
      className={clsx(
        'min-h-16 w-[76px] items-center justify-center gap-0.5 rounded-button bg-neutral',
        !unit && 'opacity-50',
      )}
    >
      <Icon name="arrow-undo-outline" size={22} />
      <Text
        variant="caption"
        weight="semibold"
        color="foreground"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={ACTION_BAR_MAX_FONT_SCALE}
      >
        {isShortened ? 'Undo' : label}
      </Text>
    </Touchable>
  );
}
