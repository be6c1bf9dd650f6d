import { AppText } from './AppText';

export function ErrorText({ message }: { message: string | null | undefined }) {
  if (!message) {
    return null;
  }
  return (
    <AppText
      variant="secondary"
      color="destructive"
      role="alert"
      aria-live="polite"
    >
      {message}
    </AppText>
  );
}
