import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { DialogActions, type DialogActionsProps } from './DialogActions';

type Props = Omit<DialogActionsProps, 'isDestructive'> & {
  title: string;
  message: string;
  children?: ReactNode;
};

export function ConfirmDialog({ title, message, children, ...actions }: Props) {
  return (
    <Dialog kind="form" title={title} onClose={actions.onCancel}>
      <AppText color="muted-foreground">{message}</AppText>
      {children}
      <DialogActions isDestructive {...actions} />
    </Dialog>
  );
}
