import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { NameForm } from '@/components/ui/NameForm';
import { showToastMessage } from '@/hooks/toasts';
import { useSaveRoute } from '@/hooks/use-saved-routes';
import type { TimeWindow } from '@/lib/time/time-window';

export function SaveRouteDialog({
  window,
  onClose,
}: {
  window: TimeWindow;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const save = useSaveRoute(window, () => {
    showToastMessage('success', t('routes.saved'));
    onClose();
  });
  return (
    <Dialog kind="form" title={t('routes.save')} onClose={onClose}>
      <NameForm
        placeholder={t('routes.placeholder')}
        isBusy={save.isPending}
        onSubmit={save.run}
        onCancel={onClose}
      />
    </Dialog>
  );
}
