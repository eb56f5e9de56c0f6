import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import {
  Card,
  LinkButton,
  type Segment,
  SegmentedControl,
  Text,
  useIsLargeText,
} from '@/components';
import { ITEM_RESULT_LABELS } from '@/features/units/unitLabels';

import { hasUnansweredItems, passRemainingItems, setItemResult } from '../checkRules';
import type { CheckProps } from './checkProps';

const SEGMENT_FILLS = [
  ['pass', 'success'],
  ['fail', 'danger'],
  ['na', 'gray'],
] as const;

function getSegments(item: Schemas['ChecklistItem']): Segment<Schemas['ItemResult']>[] {
  return SEGMENT_FILLS.map(([value, fill]) => ({
    value,
    fill,
    label: ITEM_RESULT_LABELS[value],
    accessibilityLabel: `${item.label}: ${ITEM_RESULT_LABELS[value]}`,
  }));
}

/** Extends to the edges of a card or sheet. */
export function ChecklistRows({ walk, check, onChange }: CheckProps): ReactElement {
  const isStacked = useIsLargeText();
  const items = walk.checklistItems;
  return (
    <View className="-mx-4">
      {items.map((item) => (
        <View
          key={item.id}
          className={clsx(
            'gap-2 border-t border-border pl-4',
            isStacked ? 'py-3 pr-4' : 'flex-row items-center py-1.5 pr-2.5',
          )}
        >
          <Text
            aria-label={item.required ? `${item.label}, required` : item.label}
            className={clsx(!isStacked && 'flex-1')}
          >
            {item.required ? `${item.label}\u00A0*` : item.label}
          </Text>
          <SegmentedControl
            label={item.label}
            options={getSegments(item)}
            isContentSized={!isStacked}
            value={check.itemResults[item.id]}
            onChange={(itemResult) => onChange(setItemResult(check, items, item.id, itemResult))}
          />
        </View>
      ))}
    </View>
  );
}

export function ChecklistCard(props: CheckProps): ReactElement {
  const { walk, check, onChange } = props;
  const accessory = hasUnansweredItems(check, walk.checklistItems) && (
    <LinkButton
      label="Pass the rest"
      onPress={() => onChange(passRemainingItems(check, walk.checklistItems))}
    />
  );
  return (
    <Card title="Checklist" accessory={accessory}>
      <View className="-mb-3">
        <ChecklistRows {...props} />
      </View>
    </Card>
  );
}
