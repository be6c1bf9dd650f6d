import { cva, type VariantProps } from 'class-variance-authority';
import { Text, type TextProps } from 'react-native';

const getTextClasses = cva('', {
  variants: {
    variant: {
      title: 'text-title font-bold',
      heading: 'text-heading font-semibold',
      label: 'text-body font-semibold',
      body: 'text-body',
      secondary: 'text-secondary',
      secondaryLabel: 'text-secondary font-semibold',
      caption: 'text-caption font-semibold uppercase tracking-wide',
      small: 'text-caption font-medium',
    },
    color: {
      foreground: 'text-foreground',
      'muted-foreground': 'text-muted-foreground',
      primary: 'text-primary',
      'on-primary': 'text-on-primary',
      destructive: 'text-destructive',
      background: 'text-background',
    },
  },
});

type Props = TextProps & VariantProps<typeof getTextClasses>;

const MUTED_VARIANTS: Props['variant'][] = ['secondary', 'caption', 'small'];

export function AppText({
  variant = 'body',
  color,
  className,
  ...textProps
}: Props) {
  const defaultColor = MUTED_VARIANTS.includes(variant)
    ? 'muted-foreground'
    : 'foreground';
  return (
    <Text
      className={getTextClasses({
        variant,
        color: color ?? defaultColor,
        className,
      })}
      maxFontSizeMultiplier={variant === 'small' ? 1.3 : 2}
      {...textProps}
    />
  );
}
