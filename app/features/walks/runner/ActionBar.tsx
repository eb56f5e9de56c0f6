import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { FooterBar } from '@/components';

import { ActionButton } from '../check/ActionButton';
import { useCurrentCheck } from '../check/useCheckEditor';
import { OK_BUTTON_LABELS } from '../walkLabels';
import { CurrentUnitSummary } from './CurrentUnitSummary';
import { EndOfListActions } from './EndOfListActions';
import { useCurrentUnit, useRunner, useRunnerState } from './RunnerContext';
import { UndoButton } from './UndoButton';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';

export function ActionBar(): ReactElement | null {
  const unit = useCurrentUnit();
  const isSearching = useRunnerState((state) => state.cursor.filters.query !== '');
  const isKeyboardOpen = useIsKeyboardOpen();
  // Above the keyboard, the bar would leave a small phone no room for search results.
  if (isSearching && isKeyboardOpen) return null;
  return (
    <FooterBar isRaised>{unit ? <UnitActions unit={unit} /> : <EndOfListActions />}</FooterBar>
  );
}

function UnitActions({ unit }: { unit: Schemas['Unit'] }): ReactElement {
  const runner = useRunner();
  const walkType = runner.editor.walk.type;
  const hasIssue = useCurrentCheck(runner.editor, unit.id).result === 'issue';
  return (
    <>
      <CurrentUnitSummary unit={unit} />
      <View className="flex-row gap-2.5">
        <UndoButton />
        {walkType === 'checklist' ? (
          <ActionButton
            label="Checklist"
            variant={hasIssue ? 'dangerTint' : 'neutral'}
            onPress={() => runner.openSheet('checklist')}
          />
        ) : (
          <ActionButton
            label={hasIssue ? 'Edit issue' : 'Issue'}
            variant="dangerTint"
            onPress={() => runner.openSheet('issue')}
          />
        )}
        {hasIssue ? (
          <ActionButton
            isMain
            label="Next"
            icon="arrow-down"
            onPress={() => runner.moveToNextUnit()}
          />
        ) : (
          <ActionButton
            isMain
            label={OK_BUTTON_LABELS[walkType]}
            accessibilityHint={`Saves unit ${unit.number} and moves to the next unit`}
            icon="checkmark"
            variant="success"
            onPress={() => runner.markCurrentUnitOk()}
          />
        )}
      </View>
    </>
  );
}
