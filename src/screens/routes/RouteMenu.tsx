import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Dialog } from '@/components/ui/Dialog';
import { PencilIcon, ShareIcon, TrashIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { NameForm } from '@/components/ui/NameForm';
import { useExportGpx } from '@/hooks/use-exports';
import { useDeleteRoute, useRenameRoute } from '@/hooks/use-saved-routes';
import type { SavedRoute } from '@/lib/tracks/saved-route';
import { JobProgress } from '@/screens/shared/JobProgress';

type Props = { route: SavedRoute; onClose(): void; onDeleted?(): void };

export function RouteMenu({ route, onClose, onDeleted }: Props) {
  const { t } = useTranslation();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const rename = useRenameRoute(route.id, onClose);
  const deletion = useDeleteRoute(onDeleted ?? onClose);
  const exportGpx = useExportGpx();
  const { name } = route;

  if (step === 'rename') {
    return (
      <Dialog kind="form" title={t('routes.renameTitle')} onClose={onClose}>
        <NameForm
          initialName={name}
          placeholder={t('routes.placeholder')}
          isBusy={rename.isPending}
          onSubmit={rename.run}
          onCancel={onClose}
        />
      </Dialog>
    );
  }
  if (step === 'delete') {
    return (
      <ConfirmDialog
        title={t('routes.deleteTitle')}
        message={t('routes.deleteMessage', { name })}
        confirmLabel={t('common.delete')}
        isBusy={deletion.isPending}
        onConfirm={() => deletion.run(route.id)}
        onCancel={onClose}
      />
    );
  }
  return (
    <Dialog kind="picker" title={name} onClose={onClose}>
      <JobProgress />
      <View>
        <ListRow
          icon={PencilIcon}
          title={t('routes.rename')}
          onPress={() => setStep('rename')}
        />
        {!route.isHistoryRemoved && (
          <ListRow
            icon={ShareIcon}
            title={t('routes.exportGpx')}
            onPress={() => exportGpx.run({ window: route, name })}
          />
        )}
        <ListRow
          icon={TrashIcon}
          tone="destructive"
          title={t('common.delete')}
          onPress={() => setStep('delete')}
        />
      </View>
      <ActionButton
        variant="secondary"
        label={t('common.close')}
        onPress={onClose}
      />
    </Dialog>
  );
}
