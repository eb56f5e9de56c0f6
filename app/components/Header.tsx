import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from './ContentColumn';
import { GradientBackground } from './GradientBackground';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

// The header does not scroll, so at 200% it would leave a small phone no room for content.
const MAX_FONT_SCALE = 1.4;

interface HeaderTitleProps {
  title: string;
  subtitle?: string;
  /** Shown after the subtitle. */
  badge?: ReactNode;
  /** Smaller text, for a header with several actions. */
  isCompact?: boolean;
  /** Turns the title into a button with a chevron; `label` names the action. */
  titleAction?: { label: string; onPress: () => void };
}

interface HeaderProps extends HeaderTitleProps {
  hasBackButton?: boolean;
  actions?: ReactNode;
  /** Shown under the title row: a progress bar or a search field. */
  children?: ReactNode;
}

export function Header({
  hasBackButton = false,
  actions,
  children,
  ...titleProps
}: HeaderProps): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: top }}>
      <GradientBackground from="surface" to="page" />
      <ContentColumn className="gap-2.5 pb-2.5 pt-3">
        <View className="min-h-12 flex-row items-center gap-2.5">
          {hasBackButton && <BackButton />}
          <HeaderTitle {...titleProps} />
          {actions ? <View className="flex-row items-center gap-1.5">{actions}</View> : null}
        </View>
        {children}
      </ContentColumn>
    </View>
  );
}

function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />;
}

function HeaderTitle({
  title,
  subtitle,
  badge,
  isCompact = false,
  titleAction,
}: HeaderTitleProps): ReactElement {
  const textProps = {
    numberOfLines: isCompact ? 1 : 2,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    className: 'shrink',
  };
  const content = (
    <>
      <View className="flex-row items-center gap-1.5">
        <Text variant={isCompact ? 'heading' : 'title'} role="heading" {...textProps}>
          {title}
        </Text>
        {titleAction && <Icon name="chevron-down" size={18} />}
      </View>
      <View className="flex-row items-center gap-2">
        {subtitle ? (
          <Text variant={isCompact ? 'caption' : 'secondary'} {...textProps}>
            {subtitle}
          </Text>
        ) : null}
        {badge}
      </View>
    </>
  );
  if (!titleAction) return <View className="flex-1">{content}</View>;
  return (
    <Touchable
      aria-label={`${title}, ${titleAction.label}`}
      accessibilityHint={subtitle}
      onPress={() => titleAction.onPress()}
      className="min-h-12 flex-1 justify-center"
    >
      {content}
    </Touchable>
  );
}
