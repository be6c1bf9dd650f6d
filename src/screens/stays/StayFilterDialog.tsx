import { useTranslation } from 'react-i18next';

import {
  formatDateFilter,
  formatDurationFilter,
} from '@/components/stays/filter-labels';
import { TimeFilterForm } from '@/components/stays/TimeFilterForm';
import { WeekdayFilterForm } from '@/components/stays/WeekdayFilterForm';
import { ActionButton } from '@/components/ui/ActionButton';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { IntegerField } from '@/components/ui/IntegerField';
import type { FilterField } from '@/components/stays/FilterChips';
import { useToday } from '@/hooks/use-clock';
import { useStayFilter, useStayFilterActions } from '@/hooks/use-stay-filter';
import { MIN_MINUTES_RANGE, type StayFilter } from '@/lib/stays/stay-filter';
import { DATE_PRESETS } from '@/lib/time/date-presets';
import { DatePicker } from '@/screens/shared/DatePicker';

const DURATION_PRESETS_MIN = [0, 30, 60, 120, 240, 480];

type Props = { field: FilterField; onClose(): void };

/** Every valid change applies at once, so the results follow behind the dialog. */
export function StayFilterDialog({ field, onClose }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const filter = useStayFilter();
  const { updateFilter } = useStayFilterActions();

  function selectDates(dates: StayFilter['dates']) {
    updateFilter({ dates });
    onClose();
  }

  return (
    <Dialog kind="picker" title={t(`stays.${field}.title`)} onClose={onClose}>
      {field === 'dates' && (
        <>
          <ChipGroup>
            {[null, ...DATE_PRESETS].map(preset => (
              <Chip
                key={preset}
                label={formatDateFilter(preset, today)}
                isSelected={preset === filter.dates}
                onPress={() => selectDates(preset)}
              />
            ))}
          </ChipGroup>
          <DatePicker
            mode="range"
            selection={typeof filter.dates === 'string' ? null : filter.dates}
            onSelect={selectDates}
          />
        </>
      )}
      {field === 'time' && (
        <TimeFilterForm filter={filter} onChange={updateFilter} />
      )}
      {field === 'weekdays' && (
        <WeekdayFilterForm filter={filter} onChange={updateFilter} />
      )}
      {field === 'duration' && (
        <IntegerField
          label={t('common.minutes')}
          initialValue={filter.minMinutes}
          range={MIN_MINUTES_RANGE}
          presets={DURATION_PRESETS_MIN}
          formatPreset={formatDurationFilter}
          onChange={minMinutes => updateFilter({ minMinutes: minMinutes ?? 0 })}
        />
      )}
      <ActionButton label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
}
