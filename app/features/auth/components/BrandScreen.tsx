import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { GradientBackground, Logo } from '@/components';

interface BrandScreenProps {
  /** Shown under the logo. */
  children: ReactNode;
  actions: ReactNode;
}

export function BrandScreen({ children, actions }: BrandScreenProps): ReactElement {
  return (
    <View className="flex-1">
      <GradientBackground from="brand-start" to="brand-end" />
      <SafeAreaView style={{ flex: 1 }}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerClassName="w-full max-w-dialog grow self-center p-6"
        >
          <View className="grow-[2]" />
          <View className="items-center gap-3">
            <View className="mb-3 size-32 items-center justify-center rounded-full border-2 border-brand-ring bg-blue-tint">
              <Logo size={76} />
            </View>
            {children}
          </View>
          <View className="min-h-6 grow-[3]" />
          <View className="gap-3">{actions}</View>
        </ScrollView>
      </SafeAreaView>
    </View>
  );
}
