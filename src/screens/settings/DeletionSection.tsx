import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { showToastMessage } from '@/hooks/toasts';
import { useTimeZone } from '@/hooks/use-clock';
import { useDeleteAllData, useStoredCounts } from '@/hooks/use-storage';
import { formatCalendarDay } from '@/i18n/format';
import { type CalendarDay, getDayStartTs } from '@/lib/time/calendar-day';
import { UNBOUNDED_WINDOW } from '@/lib/time/time-window';
import { DatePicker } from '@/screens/shared/DatePicker';
import { DeleteWindowDialog } from '@/screens/shared/DeleteWindowDialog';
import { JobProgress } from '@/screens/shared/JobProgress';

function DeleteBeforeDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const [day, setDay] = useState<CalendarDay | null>(null);

  if (day) {
    return (
      <DeleteWindowDialog
        title={t('deletion.beforeTitle')}
        period={t('deletion.beforePeriod', {
          date: formatCalendarDay(day, 'dayYear'),
        })}
        window={{ startTs: 0, endTs: getDayStartTs(day, timeZone) - 1 }}
        onDeleted={onClose}
        onCancel={onClose}
      />
    );
  }
  return (
    <Dialog kind="picker" title={t('deletion.before')} onClose={onClose}>
      <AppText color="muted-foreground">
        {t('deletion.beforeInstruction')}
      </AppText>
      <DatePicker
        mode="day"
        selection={null}
        onSelect={range => setDay(range.firstDay)}
      />
      <ActionButton
        variant="secondary"
        label={t('common.cancel')}
        onPress={onClose}
      />
    </Dialog>
  );
}

function DeleteAllDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counts = useStoredCounts(UNBOUNDED_WINDOW).data;
  const deletion = useDeleteAllData(() => {
    showToastMessage('success', t('deletion.allDone'));
    // Remounts every screen, which drops their pins, selections and cameras.
    navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  });
  if (!counts) {
    return null;
  }

  const message = t('deletion.allMessage', {
    fixes: t('counts.fixes', { count: counts.fixCount }),
    stays: t('counts.stays', { count: counts.stayCount }),
  });
  return (
    <ConfirmDialog
      title={t('deletion.allTitle')}
      message={`${message} ${t('deletion.irreversible')}`}
      confirmLabel={t('deletion.allConfirm')}
      isBusy={deletion.isPending}
      onConfirm={deletion.run}
      onCancel={onClose}
    >
      <JobProgress />
    </ConfirmDialog>
  );
}

export function DeletionSection() {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'before' | 'all' | null>(null);
  const closeDialog = () => setDialog(null);
  return (
    <>
      <RowGroup title={t('common.delete')}>
        <ListRow
          tone="destructive"
          title={t('deletion.before')}
          hasChevron
          onPress={() => setDialog('before')}
        />
        <ListRow
          tone="destructive"
          title={t('deletion.all')}
          hasChevron
          onPress={() => setDialog('all')}
        />
      </RowGroup>
      {dialog === 'before' && <DeleteBeforeDialog onClose={closeDialog} />}
      {dialog === 'all' && <DeleteAllDialog onClose={closeDialog} />}
    </>
  );
}
