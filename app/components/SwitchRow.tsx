import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { useColors } from '@/theme';

import { RowContent, type RowContentProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'subtitle' | 'leading'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The whole row is the control, because the native switch is smaller than 48 dp. */
export function SwitchRow({ isChecked, onChange, ...content }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      aria-checked={isChecked}
      accessibilityHint={content.subtitle}
      onPress={() => onChange(!isChecked)}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-3"
    >
      <View className="flex-1">
        <RowContent {...content} />
      </View>
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        <Switch
          value={isChecked}
          thumbColor={colors['on-solid']}
          trackColor={{ false: colors['gray-solid'], true: colors.primary }}
          ios_backgroundColor={colors['gray-solid']}
        />
      </View>
    </Touchable>
  );
}
