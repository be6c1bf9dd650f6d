import { cx } from 'class-variance-authority';
import { TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from './AppText';
import { StatusText } from './StatusText';
import { usePalette } from './theme';

type Props = TextInputProps & { label: string; error?: string | null };

export function TextField({ label, error, className, ...inputProps }: Props) {
  const palette = usePalette();
  return (
    <View className={cx('gap-1.5', className)}>
      <AppText variant="secondaryLabel" color="muted-foreground">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette['muted-foreground']}
        className={cx(
          'min-h-11 rounded-row border bg-muted px-3 py-2 text-input text-foreground',
          error ? 'border-destructive' : 'border-muted',
        )}
        {...inputProps}
      />
      <StatusText tone="error" message={error} />
    </View>
  );
}
