import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconBadge, type IconName, Text } from '@/components';
import { useWalkChecks } from '@/data';
import { hasActiveFilters, NO_FILTERS } from '@/features/units/unitFilters';
import type { Tone } from '@/theme';
import { formatCount } from '@/utils/plural';

import { ACTION_BAR_MAX_FONT_SCALE, ActionButton } from '../check/ActionButton';
import { useRunner, useRunnerState } from './RunnerContext';
import { UndoButton } from './UndoButton';

/** Offers the skipped units, then the units that filters hide, then finishing the walk. */
export function EndOfListActions(): ReactElement {
  const navigation = useNavigation();
  const runner = useRunner();
  const { listedUnits, filters } = useRunnerState((state) => state.cursor);
  const skippedCount = useWalkChecks(
    runner.editor.walk.id,
    () => listedUnits.filter((unit) => runner.getResult(unit) === 'unchecked').length,
  ).data;

  if (skippedCount) {
    return (
      <Prompt
        icon="return-up-back"
        tone="amber"
        message={`${formatCount(skippedCount, 'unit')} skipped`}
        actionLabel="Go to skipped units"
        onPress={() => runner.moveToNextUnit()}
      />
    );
  }
  if (hasActiveFilters(filters)) {
    return (
      <Prompt
        icon="filter"
        tone="blue"
        message="No unchecked units match"
        actionLabel="Show all units"
        onPress={() => runner.setFilters(NO_FILTERS)}
      />
    );
  }
  return (
    <Prompt
      icon="checkmark-done"
      tone="emerald"
      message="Every unit is checked"
      actionLabel="Finish walk"
      onPress={() => navigation.navigate('WalkSummary')}
    />
  );
}

interface PromptProps {
  icon: IconName;
  tone: Tone;
  message: string;
  actionLabel: string;
  onPress: () => void;
}

function Prompt({ icon, tone, message, actionLabel, onPress }: PromptProps): ReactElement {
  return (
    <>
      <View className="min-h-12 flex-row items-center gap-3">
        <IconBadge icon={icon} tone={tone} size={44} />
        <Text
          variant="heading"
          maxFontSizeMultiplier={ACTION_BAR_MAX_FONT_SCALE}
          className="flex-1"
        >
          {message}
        </Text>
      </View>
      <View className="flex-row gap-2.5">
        <UndoButton />
        <ActionButton isMain label={actionLabel} onPress={onPress} />
      </View>
    </>
  );
}
