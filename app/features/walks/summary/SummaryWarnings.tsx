import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Banner, Sheet } from '@/components';
import { useFailedItemCount } from '@/data';
import { isPaidButOverlocked } from '@/features/delinquency/overlockRules';
import { statusTones } from '@/theme';
import { formatCount } from '@/utils/plural';

import { getOwnerProps } from '../check/checkProps';
import { formatFailedChanges } from './completionPrompt';
import { SummaryUnitRow } from './SummaryUnitRow';

interface SummaryWarningsProps {
  walk: Schemas['Walk'];
  /** The units of the walk. */
  units: readonly Schemas['Unit'][];
  /** Those of `units` that have a note draft. */
  draftUnits: readonly Schemas['Unit'][];
  uncheckedCount: number;
}

export function SummaryWarnings({
  walk,
  units,
  draftUnits,
  uncheckedCount,
}: SummaryWarningsProps): ReactElement {
  const navigation = useNavigation();
  const failedCount = useFailedItemCount(walk.id).data ?? 0;
  const paidUnits = units.filter(isPaidButOverlocked);
  return (
    <>
      {failedCount > 0 && (
        <Banner
          tone={statusTones.failed}
          icon="alert-circle-outline"
          message={formatFailedChanges(failedCount)}
          trailingLabel="Review"
          onPress={() => navigation.navigate('SyncStatus')}
        />
      )}
      {draftUnits.map((unit) => (
        <Banner
          key={unit.id}
          tone="amber"
          icon="create-outline"
          message={`Your note for unit ${unit.number} is still a draft`}
          trailingLabel="Open"
          onPress={() => navigation.navigate('NoteEditor', getOwnerProps(walk, unit))}
        />
      ))}
      {paidUnits.length > 0 && <PaidButOverlockedWarning units={paidUnits} />}
      {uncheckedCount > 0 && (
        <Banner
          tone="amber"
          icon="warning-outline"
          message={`${formatCount(uncheckedCount, 'unit is', 'units are')} not checked yet`}
        />
      )}
    </>
  );
}

function PaidButOverlockedWarning({ units }: Pick<SummaryWarningsProps, 'units'>): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Banner
        tone={statusTones.overlocked}
        icon="lock-closed-outline"
        message={`${formatCount(units.length, 'paid unit is', 'paid units are')} still overlocked`}
        trailingLabel="View"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen && isFocused}
        title="Paid, still overlocked"
        subtitle="These tenants can't get in."
        onClose={() => setIsSheetOpen(false)}
      >
        <View className="-mx-4">
          {units.map((unit) => (
            <SummaryUnitRow
              key={unit.id}
              unit={unit}
              onPress={() => navigation.navigate('UnitDetail', { unitId: unit.id })}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
