import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';

const TONE_COLORS = {
  error: 'destructive',
  success: 'primary',
  hint: 'muted-foreground',
} as const;

type Props = {
  tone: keyof typeof TONE_COLORS;
  message: string | null | undefined;
};

/** A message that a screen reader announces when it appears. */
export function StatusText({ tone, message }: Props) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <AppText
      variant="secondary"
      color={TONE_COLORS[tone]}
      role={tone === 'error' ? 'alert' : undefined}
    >
      {message}
    </AppText>
  ) : null;
}
