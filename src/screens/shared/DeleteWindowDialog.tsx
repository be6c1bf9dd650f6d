import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToastMessage } from '@/hooks/toasts';
import { useDeleteWindow, useStoredCounts } from '@/hooks/use-storage';
import type { TimeWindow } from '@/lib/time/time-window';

import { JobProgress } from './JobProgress';

type Props = {
  title: string;
  /** Names window in the message, such as "before 5 Jan". */
  period: string;
  window: TimeWindow;
  onDeleted(): void;
  onCancel(): void;
};

export function DeleteWindowDialog({
  title,
  period,
  window,
  onDeleted,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  const counts = useStoredCounts(window).data;
  const deletion = useDeleteWindow(window, () => {
    showToastMessage('success', t('deletion.done'));
    onDeleted();
  });
  if (!counts) {
    return null;
  }

  const sentences = [
    t(counts.stayCount > 0 ? 'deletion.fixesAndStays' : 'deletion.fixesOnly', {
      period,
      fixes: t('counts.fixes', { count: counts.fixCount }),
      stays: t('counts.stays', { count: counts.stayCount }),
    }),
    counts.routeCount > 0 &&
      t('deletion.affectedRoutes', { count: counts.routeCount }),
    t('deletion.irreversible'),
  ];
  const isEmpty = counts.fixCount === 0 && counts.stayCount === 0;

  return (
    <ConfirmDialog
      title={title}
      message={
        isEmpty
          ? t('deletion.nothing', { period })
          : sentences.filter(Boolean).join(' ')
      }
      confirmLabel={t('common.delete')}
      isDisabled={isEmpty}
      isBusy={deletion.isPending}
      onConfirm={deletion.run}
      onCancel={onCancel}
    >
      <JobProgress />
    </ConfirmDialog>
  );
}
