import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { DialogHost } from '@/components/ui/DialogHost';
import { ErrorPage } from '@/components/ui/ErrorPage';
import { useAction } from '@/hooks/use-action';
import type { DatabaseFile } from '@/services/sql-connection';

type Props = {
  databaseFile: DatabaseFile;
  isNewerDatabase: boolean;
  onRetry(): Promise<unknown>;
};

export function DatabaseErrorScreen({
  databaseFile,
  isNewerDatabase,
  onRetry,
}: Props) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const archive = useAction(() => databaseFile.archiveFile().then(onRetry), {
    onSuccess: closeDialog,
  });
  const cause = isNewerDatabase ? 'newerDatabase' : 'unreadableDatabase';

  return (
    <DialogHost>
      <ErrorPage
        title={t(`errors.${cause}.title`)}
        detail={t(`errors.${cause}.detail`)}
        onRetry={onRetry}
      >
        {!isNewerDatabase && (
          <ActionButton
            variant="plain"
            label={t('errors.archive.action')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </ErrorPage>
      {isConfirming && (
        <ConfirmDialog
          title={t('errors.archive.title')}
          message={t('errors.archive.message')}
          confirmLabel={t('errors.archive.action')}
          isBusy={archive.isPending}
          onConfirm={archive.run}
          onCancel={closeDialog}
        />
      )}
    </DialogHost>
  );
}
