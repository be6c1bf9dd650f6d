import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { CircleAlertIcon, DownloadIcon } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { PageScrollView, StackPage } from '@/components/ui/StackPage';
import { getImportErrorMessage, useImportSession } from '@/hooks/use-import';
import { JobProgress } from '@/screens/shared/JobProgress';

import { ImportPreviewStep } from './ImportPreviewStep';
import { ImportReportStep } from './ImportReportStep';
import { UndoImportSection } from './UndoImportSection';

const SOURCES = ['android', 'iphone', 'takeout', 'backup', 'tracks'] as const;

export function ImportScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, pickFiles, confirmImport, resetSession } = useImportSession();
  const pickAction = { label: t('importing.pick'), onPress: pickFiles };

  return (
    <StackPage title={t('importing.title')} onBack={navigation.goBack}>
      <PageScrollView>
        {state.step === 'idle' && (
          <EmptyState
            icon={DownloadIcon}
            title={t('importing.start.title')}
            detail={t('importing.start.detail')}
            action={pickAction}
          />
        )}
        {state.step === 'failed' && (
          <EmptyState
            icon={CircleAlertIcon}
            title={t('importing.failed')}
            detail={getImportErrorMessage(state.error)}
            action={pickAction}
          />
        )}
        {state.step === 'working' && (
          <EmptyState
            icon={DownloadIcon}
            title={t('importing.working.title')}
            detail={t('importing.working.detail')}
          />
        )}
        <JobProgress />
        {state.step === 'preview' && (
          <ImportPreviewStep
            preview={state.staged.preview}
            onConfirm={confirmImport}
            onCancel={resetSession}
          />
        )}
        {state.step === 'done' && (
          <ImportReportStep report={state.report} onImportMore={pickFiles} />
        )}
        {(state.step === 'idle' || state.step === 'done') && (
          <UndoImportSection />
        )}
        {(state.step === 'idle' || state.step === 'failed') && (
          <RowGroup title={t('importing.sources.title')}>
            {SOURCES.map(source => (
              <ListRow
                key={source}
                title={t(`importing.sources.${source}.title`)}
                details={[t(`importing.sources.${source}.detail`)]}
              />
            ))}
          </RowGroup>
        )}
      </PageScrollView>
    </StackPage>
  );
}
