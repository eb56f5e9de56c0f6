import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Icon, Touchable } from '@/components';
import type { LocalTask } from '@/data';

import { CompleteTaskSheet } from './CompleteTaskSheet';

export function TaskCheckbox({ task }: { task: LocalTask }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isComplete = task.state === 'complete';

  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={`Mark complete: ${task.title}`}
        aria-checked={isComplete}
        disabled={isComplete}
        onPress={() => setIsSheetOpen(true)}
        className="size-12 items-center justify-center"
      >
        {isComplete ? (
          <View className="size-6 items-center justify-center rounded-full bg-success">
            <Icon name="checkmark" size={16} color="on-solid" />
          </View>
        ) : (
          <View className="size-6 rounded-full border-2 border-outline" />
        )}
      </Touchable>
      {isSheetOpen && <CompleteTaskSheet task={task} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
