import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { Tone } from '@/theme';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { FadeIn } from './FadeIn';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  isOpen: boolean;
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Shows a spinner and blocks canceling, since the action is already under way. */
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  icon,
  tone,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isLoading = false,
  isConfirmDisabled = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement | null {
  if (!isOpen) return null;
  return (
    <Overlay onClose={isLoading ? () => undefined : onCancel}>
      <FadeIn>
        <ScrollView
          alwaysBounceVertical={false}
          className="bg-black/50"
          contentContainerClassName="grow items-center justify-center px-6 py-16"
        >
          <View
            role="alertdialog"
            aria-modal
            aria-label={title}
            className="w-full max-w-dialog gap-4 rounded-dialog bg-surface p-5"
          >
            <View className="items-center gap-2 pt-1">
              <IconBadge icon={icon} tone={tone} size={64} />
              <Text variant="title" role="heading" className="mt-1 text-center">
                {title}
              </Text>
              <Text color="muted" className="text-center">
                {message}
              </Text>
            </View>
            {children}
            <ButtonRow>
              <Button
                label={cancelLabel}
                variant="neutral"
                isDisabled={isLoading}
                onPress={onCancel}
              />
              <Button
                label={confirmLabel}
                variant={tone === 'red' ? 'danger' : 'primary'}
                isLoading={isLoading}
                isDisabled={isConfirmDisabled}
                onPress={onConfirm}
              />
            </ButtonRow>
          </View>
        </ScrollView>
      </FadeIn>
    </Overlay>
  );
}
