import type { Schemas } from '@/api/types';
import { announceMessage } from '@/components';
import { EXPECTED_LOCK_LABELS, getExpectedLock } from '@/features/units/expectedLock';
import type { GetCheckResult, UnitFilters } from '@/features/units/unitFilters';
import type { UnitSequence } from '@/features/units/unitSequence';
import type { HapticPattern, HapticsService } from '@/platform/types';

import type { CheckSheetType } from '../check/CheckSheet';
import type { CheckEditor } from '../check/useCheckEditor';
import { type CheckValues, hasFailedItem, markIssue, markOk } from '../checkRules';
import { formatUnitResult } from '../walkLabels';
import * as cursors from './runnerCursor';
import type { RunnerState, RunnerStore } from './runnerStore';

type Unit = Schemas['Unit'];

const MAX_UNDO_ENTRY_COUNT = 50;

function getArrivalFeedback(unit: Unit | undefined): { haptic: HapticPattern; message: string } {
  if (!unit) return { haptic: 'success', message: 'End of the list.' };
  const lock = getExpectedLock(unit);
  return {
    haptic: lock === 'tenantLock' ? 'light' : 'heavy',
    message: `Next: ${unit.number}. ${EXPECTED_LOCK_LABELS[lock]}.`,
  };
}

/**
 * The runner's actions. Each reads and updates the store synchronously, so taps that arrive before
 * the next render or commit still act on consecutive units.
 */
export class RunnerController {
  readonly store: RunnerStore;
  readonly editor: CheckEditor;
  private readonly haptics: HapticsService;

  constructor(store: RunnerStore, editor: CheckEditor, haptics: HapticsService) {
    this.store = store;
    this.editor = editor;
    this.haptics = haptics;
  }

  readonly getResult: GetCheckResult = (unit) => this.editor.getCheck(unit.id).result;

  get cursor(): cursors.RunnerCursor {
    return this.store.getState().cursor;
  }

  getSequence(): UnitSequence {
    const { filters, isReversed } = this.cursor;
    return { groupIds: this.editor.walk.groupIds, filters, isReversed };
  }

  setCursor(cursor: cursors.RunnerCursor): void {
    this.store.setState({ cursor, editedUnitId: null, sheet: null });
  }

  replaceUnits(units: readonly Unit[]): void {
    this.store.setState({ cursor: cursors.replaceUnits(this.cursor, units, this.getResult) });
  }

  setFilters(filters: UnitFilters): void {
    this.setCursor(cursors.applyFilters(this.cursor, filters, this.getResult));
  }

  reverseDirection(): void {
    this.setCursor(cursors.reverseDirection(this.cursor, this.getResult));
  }

  moveToUnit(unitId: string): void {
    this.setCursor(cursors.moveToUnit(this.cursor, unitId));
  }

  moveToGroup(groupId: string): void {
    this.setCursor(cursors.moveToGroup(this.cursor, groupId, this.getResult));
  }

  /** From the end of the list, moves to the first skipped unit. */
  moveToNextUnit(): void {
    const unit = cursors.getCurrentUnit(this.cursor);
    this.setCursor(cursors.moveToNextUnchecked(this.cursor, this.getResult));
    const { haptic, message } = getArrivalFeedback(cursors.getCurrentUnit(this.cursor));
    const outcome = unit && formatUnitResult(unit, this.editor.getCheck(unit.id).result);
    this.haptics.play(haptic);
    announceMessage([outcome, message].filter(Boolean).join(' '));
  }

  /** Never overwrites an issue; it opens that issue's sheet instead. */
  markCurrentUnitOk(): void {
    const unit = cursors.getCurrentUnit(this.cursor);
    if (!unit) return;
    const check = this.editor.getCheck(unit.id);
    if (check.result === 'issue') return this.editIssue();
    if (check.result === 'unchecked') {
      this.changeCheck(unit, markOk(check, this.editor.walk.checklistItems));
    }
    this.moveToNextUnit();
  }

  /** Opens the sheet that holds the cause of the current unit's issue. */
  editIssue(): void {
    const unit = cursors.getCurrentUnit(this.cursor);
    if (unit)
      this.openSheet(
        hasFailedItem(this.editor.getCheck(unit.id).itemResults) ? 'checklist' : 'issue',
      );
  }

  /** Opening the issue sheet marks the current unit as an issue. */
  openSheet(type: CheckSheetType): void {
    const unit = cursors.getCurrentUnit(this.cursor);
    if (!unit) return;
    const check = this.editor.getCheck(unit.id);
    if (type === 'issue' && check.result !== 'issue') {
      this.changeCheck(unit, markIssue(check));
      this.haptics.play('warning');
    }
    this.store.setState({ sheet: { type, unitId: unit.id } });
  }

  closeSheet(): void {
    this.store.setState({ sheet: null });
  }

  changeCheck(unit: Unit, check: CheckValues): void {
    const { undoEntries, editedUnitId } = this.store.getState();
    const entry = { unit, previousCheck: this.editor.getCheck(unit.id) };
    if (editedUnitId !== unit.id) {
      this.store.setState({
        undoEntries: [...undoEntries, entry].slice(-MAX_UNDO_ENTRY_COUNT),
        editedUnitId: unit.id,
      });
    }
    void this.saveCheck(unit, check, (entries) => entries.filter((other) => other !== entry));
  }

  undoLastChange(): void {
    const { undoEntries } = this.store.getState();
    const entry = undoEntries[undoEntries.length - 1];
    if (!entry) return;
    this.store.setState({ undoEntries: undoEntries.slice(0, -1) });
    void this.saveCheck(entry.unit, entry.previousCheck, (entries) => [...entries, entry]);
    this.moveToUnit(entry.unit.id);
    this.haptics.play('light');
    announceMessage(`Undone. ${formatUnitResult(entry.unit, entry.previousCheck.result)}`);
  }

  /** After a failure, reverts the undo entries and returns to `unit` if the cursor has passed it. */
  private async saveCheck(
    unit: Unit,
    check: CheckValues,
    revertEntries: (entries: RunnerState['undoEntries']) => RunnerState['undoEntries'],
  ): Promise<void> {
    if (await this.editor.saveCheck(unit, check)) return;
    this.store.setState((state) => ({ undoEntries: revertEntries(state.undoEntries) }));
    this.setCursor(cursors.moveBackToUnit(this.cursor, unit.id));
  }
}
