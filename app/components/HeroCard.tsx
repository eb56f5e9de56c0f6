import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { GradientBackground } from './GradientBackground';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeroCardProps {
  icon: IconName;
  title: string;
  lines: string[];
  onPress: () => void;
  children?: ReactNode;
}

/** The green card that holds a screen's main action. */
export function HeroCard({ icon, title, lines, onPress, children }: HeroCardProps): ReactElement {
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={lines.join('. ')}
      onPress={() => onPress()}
      className="gap-3 overflow-hidden rounded-card p-4"
    >
      <GradientBackground from="success" to="success-deep" />
      <View className="flex-row items-center gap-3">
        <View className="size-11 items-center justify-center rounded-full bg-white/20">
          <Icon name={icon} size={24} color="on-solid" />
        </View>
        <View className="flex-1">
          <Text variant="heading" color="on-solid">
            {title}
          </Text>
          {lines.map((line) => (
            <Text key={line} variant="secondary" color="on-solid">
              {line}
            </Text>
          ))}
        </View>
        <Icon name="chevron-forward" color="on-solid" />
      </View>
      {children}
    </Touchable>
  );
}
