import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ContentColumn, Icon, TAB_LIST_ROLE, Text, Touchable } from '@/components';

import type { FacilityTabParams } from './routes';

const tabIcons = {
  Home: 'home',
  Units: 'grid',
  Tasks: 'checkbox',
  History: 'time',
  Settings: 'settings',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <ContentColumn accessibilityRole={TAB_LIST_ROLE} collapsable={false} className="flex-row">
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            name={route.name as keyof FacilityTabParams}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </ContentColumn>
    </View>
  );
}

interface TabProps {
  name: keyof FacilityTabParams;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ name, isSelected, onPress }: TabProps): ReactElement {
  const color = isSelected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={onPress}
      className="flex-1 items-center gap-0.5 py-2"
    >
      <Icon
        name={isSelected ? tabIcons[name] : `${tabIcons[name]}-outline`}
        size={24}
        color={color}
      />
      <Text
        variant="caption"
        weight={isSelected ? 'semibold' : 'regular'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {name}
      </Text>
    </Touchable>
  );
}
