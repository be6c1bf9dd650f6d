import { useTranslation } from 'react-i18next';

import { ProgressCard } from '@/components/ui/ProgressCard';
import { useActiveJob } from '@/hooks/use-jobs';
import type { JobKind } from '@/runtime/job-runner';

const CANCELLABLE_KINDS: JobKind[] = ['read', 'merge', 'export'];

export function JobProgress({ className }: { className?: string }) {
  const { t } = useTranslation();
  const { kind, percent, cancelJob } = useActiveJob();
  // Recovery runs at every launch, and reports progress only if it has work to do.
  if (kind === null || (kind === 'recover' && percent === 0)) {
    return null;
  }
  return (
    <ProgressCard
      className={className}
      label={t(`jobs.${kind}`)}
      percent={percent}
      onCancel={CANCELLABLE_KINDS.includes(kind) ? cancelJob : undefined}
    />
  );
}
