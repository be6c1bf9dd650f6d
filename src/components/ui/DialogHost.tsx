import { PortalHost } from '@rn-primitives/portal';
import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';

const DialogCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/** Renders dialogs above children, which screen readers skip while one is open. */
export function DialogHost({ children }: { children: ReactNode }) {
  const [dialogCount, setDialogCount] = useState(0);
  return (
    <DialogCountContext value={setDialogCount}>
      <View
        className="flex-1"
        collapsable={false}
        aria-hidden={dialogCount > 0}
      >
        {children}
      </View>
      <PortalHost />
    </DialogCountContext>
  );
}

export function useDialogRegistration() {
  const setDialogCount = use(DialogCountContext);
  useEffect(() => {
    setDialogCount?.(count => count + 1);
    return () => setDialogCount?.(count => count - 1);
  }, [setDialogCount]);
}
