import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { UndoIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { showToastMessage } from '@/hooks/toasts';
import { useTimeZone } from '@/hooks/use-clock';
import { useLastImport, useUndoImport } from '@/hooks/use-import';
import { formatTimestampDate } from '@/i18n/format';

export function UndoImportSection() {
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const lastImport = useLastImport();
  const [isConfirming, setIsConfirming] = useState(false);
  const undo = useUndoImport(() =>
    showToastMessage('success', t('importing.undo.done')),
  );
  if (!lastImport) {
    return null;
  }

  const { id, createdAt, report } = lastImport;
  const values = {
    date: formatTimestampDate(createdAt, timeZone),
    fixes: t('counts.fixes', { count: report.addedCount }),
  };

  function confirmUndo() {
    setIsConfirming(false);
    undo.run(id);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={UndoIcon}
          title={t('importing.undo.action')}
          details={[t('importing.undo.summary', values)]}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          title={t('importing.undo.title')}
          message={t('importing.undo.message', values)}
          confirmLabel={t('importing.undo.confirm')}
          onConfirm={confirmUndo}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
