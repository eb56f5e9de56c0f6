import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Icon, type IconName, Text } from '@/components';
import {
  EXPECTED_LOCK_LABELS,
  type ExpectedLock,
  getExpectedLock,
} from '@/features/units/expectedLock';
import { hasLongNumber } from '@/features/units/unitLabels';
import { type ColorName, useColors } from '@/theme';

import { ACTION_BAR_MAX_FONT_SCALE } from '../check/ActionButton';

const appearances: Record<ExpectedLock, { icon: IconName; tint: ColorName; color: ColorName }> = {
  tenantLock: { icon: 'lock-closed-outline', tint: 'inset', color: 'gray-text' },
  tenantLockAndOverlock: { icon: 'lock-closed', tint: 'amber-tint', color: 'amber-text' },
  overlockOnly: { icon: 'lock-closed', tint: 'violet-tint', color: 'violet-text' },
  noTenantLock: { icon: 'lock-open', tint: 'emerald-tint', color: 'emerald-text' },
  paidStillOverlocked: { icon: 'alert-circle', tint: 'red-tint', color: 'red-text' },
};

/** The unit's number and the lock that its record implies. */
export function CurrentUnitSummary({ unit }: { unit: Schemas['Unit'] }): ReactElement {
  const colors = useColors();
  const lock = getExpectedLock(unit);
  const { icon, tint, color } = appearances[lock];
  const isPaid = lock === 'paidStillOverlocked';
  const isStacked = hasLongNumber(unit);
  const textProps = { color, maxFontSizeMultiplier: ACTION_BAR_MAX_FONT_SCALE };
  return (
    <View
      accessible
      aria-label={`Current unit ${unit.number}. ${EXPECTED_LOCK_LABELS[lock]}`}
      className={isStacked ? 'gap-1.5' : 'flex-row items-center gap-3'}
    >
      <Text
        variant="display"
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
        style={isStacked && { fontSize: 30, lineHeight: 36 }}
      >
        {unit.number}
      </Text>
      <View
        className={clsx(
          'min-h-12 flex-row items-center gap-2 rounded-field px-2.5',
          !isStacked && 'flex-1',
        )}
        style={{ backgroundColor: colors[tint] }}
      >
        <Icon name={icon} size={22} color={color} />
        <View className="flex-1 py-0.5">
          {!isPaid && (
            <Text variant="caption" {...textProps}>
              You should see
            </Text>
          )}
          <Text variant={isPaid ? 'label' : 'strong'} weight="bold" {...textProps}>
            {EXPECTED_LOCK_LABELS[lock]}
          </Text>
        </View>
      </View>
    </View>
  );
}
