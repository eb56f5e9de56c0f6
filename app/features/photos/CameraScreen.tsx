import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RootScreenProps } from '@/navigation/routes';
import { ThemeScope } from '@/theme';

import { CameraDenied } from './components/CameraDenied';
import { Viewfinder } from './components/Viewfinder';
import { useCameraPermission } from './useCameraPermission';

export function CameraScreen({ route }: RootScreenProps<'Camera'>): ReactElement {
  const isGranted = useCameraPermission();
  // A camera that stays mounted behind another screen keeps the sensor and the torch on.
  const isFocused = useIsFocused();

  if (isGranted === false) return <CameraDenied target={route.params} />;
  return (
    <ThemeScope scheme="dark">
      <View className="flex-1 bg-page">
        {isGranted && isFocused && <Viewfinder target={route.params} />}
      </View>
    </ThemeScope>
  );
}
