import { Portal } from '@rn-primitives/portal';
import { cx } from 'class-variance-authority';
import { type ReactNode, useEffect, useId } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { useDialogRegistration } from './DialogHost';
import { Overlay } from './Overlay';
import { sharedStyles } from './theme';
import { useBackButton } from './use-back-button';

type Props = {
  title: string;
  onClose(): void;
  /**
   * A picker sits near the thumb and closes on a tap outside it. A form is centred
   * and ignores that tap, which would discard typed text.
   */
  kind: 'picker' | 'form';
  /** Keep a text input's state inside children: the portal delivers new props one render late. */
  children: ReactNode;
};

export function Dialog({ title, onClose, kind, children }: Props) {
  const portalName = useId();
  const insets = useSafeAreaInsets();
  const isPicker = kind === 'picker';
  useDialogRegistration();
  useBackButton(onClose);

  // KeyboardAvoidingView does not notice a keyboard that is already open.
  useEffect(() => {
    if (isPicker) {
      Keyboard.dismiss();
    }
  }, [isPicker]);

  return (
    <Portal name={portalName}>
      <View className="absolute inset-0 bg-black/[0.32]">
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="absolute inset-0"
          onPress={isPicker ? onClose : Keyboard.dismiss}
        />
        <KeyboardAvoidingView
          behavior="padding"
          className="flex-1"
          style={sharedStyles.passThrough}
        >
          <Overlay
            className={cx(
              'flex-1 items-center',
              isPicker ? 'justify-end' : 'justify-center px-4 pb-4',
            )}
            style={{ paddingTop: insets.top + 16 }}
          >
            <View
              role="dialog"
              accessibilityViewIsModal
              aria-label={title}
              onAccessibilityEscape={onClose}
              className={cx(
                'w-full shrink border-border bg-card',
                isPicker
                  ? 'max-w-lg rounded-t-sheet border-t'
                  : 'max-w-sm rounded-dialog border',
              )}
              style={isPicker && { paddingBottom: insets.bottom }}
            >
              <ScrollView
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
              >
                <View className="gap-3 p-5">
                  <AppText variant="heading" role="heading">
                    {title}
                  </AppText>
                  {children}
                </View>
              </ScrollView>
            </View>
          </Overlay>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}
