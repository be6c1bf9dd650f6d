import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { importing } from '@/i18n/en/importing';
import { formatInteger } from '@/i18n/format';

type CountName = keyof typeof importing.counts;

type Props = {
  title: string;
  footer?: string;
  counts: Partial<Record<CountName, number>>;
};

/** Lists the counts above zero, or nothing if there is none. */
export function CountGroup({ title, footer, counts }: Props) {
  const { t } = useTranslation();
  const entries = (Object.entries(counts) as [CountName, number][]).filter(
    ([, count]) => count > 0,
  );
  return (
    entries.length > 0 && (
      <RowGroup title={title} footer={footer}>
        {entries.map(([name, count]) => (
          <ListRow
            key={name}
            title={t(`importing.counts.${name}`)}
            value={formatInteger(count)}
          />
        ))}
      </RowGroup>
    )
  );
}
