import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from './announcements';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FormFieldProps {
  label: string;
  error?: string | null;
  hint?: string;
}

/** The label, hint and error around any form control. */
export function FormField({
  label,
  error,
  hint,
  children,
}: FormFieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="alert-circle" size={16} color="red-text" />
      <Text variant="secondary" color="red-text" role="alert" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
