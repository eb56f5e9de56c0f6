import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, IconBadge, Sheet, Text } from '@/components';
import { useServices } from '@/context/ServicesContext';

import type { LibraryPicker } from '../useLibraryPicker';

interface LibraryDeniedSheetProps {
  picker: LibraryPicker;
  /** Absent on the camera screen. */
  onOpenCamera?: () => void;
}

export function LibraryDeniedSheet({
  picker,
  onOpenCamera,
}: LibraryDeniedSheetProps): ReactElement {
  const { openSettings } = useServices();

  function closeAndRun(action: () => unknown): void {
    picker.dismissDenial();
    action();
  }

  return (
    <Sheet isOpen={picker.isDenied} title="Library access is off" onClose={picker.dismissDenial}>
      <View className="flex-row items-center gap-3 pb-1">
        <IconBadge icon="images-outline" tone="amber" size={56} />
        <Text color="muted" className="flex-1">
          {onOpenCamera
            ? 'You can still take photos with the camera.'
            : 'Turn it on to choose photos from your library.'}
        </Text>
      </View>
      <View className="gap-1">
        {onOpenCamera && (
          <Button
            label="Use the camera"
            icon="camera-outline"
            onPress={() => closeAndRun(onOpenCamera)}
          />
        )}
        <Button
          label="Allow library in Settings"
          variant="plain"
          onPress={() => closeAndRun(openSettings)}
        />
      </View>
    </Sheet>
  );
}
