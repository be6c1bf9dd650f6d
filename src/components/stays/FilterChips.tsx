import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { CheckIcon, MapPinIcon } from '@/components/ui/icons';
import { formatRadius, type UnitSystem } from '@/i18n/format';
import type { CalendarDay } from '@/lib/time/calendar-day';

import {
  formatDateFilter,
  formatDurationFilter,
  formatTimeFilter,
  formatWeekdayFilter,
} from './filter-labels';
import type { FilterFormProps } from './TimeFilterForm';

export type FilterField = 'dates' | 'time' | 'weekdays' | 'duration';

type Props = FilterFormProps & {
  today: CalendarDay;
  units: UnitSystem;
  onEditPin(): void;
  onEditField(field: FilterField): void;
};

export function FilterChips({
  filter,
  today,
  units,
  onChange,
  onEditPin,
  onEditField,
}: Props) {
  const { t } = useTranslation();
  const { pin, dates, fromMinute, toMinute, weekdays, minMinutes } = filter;
  const hasTime = fromMinute !== toMinute;
  const times = formatTimeFilter(fromMinute, toMinute);
  const fieldChips: { field: FilterField; label: string; isActive: boolean }[] =
    [
      {
        field: 'dates',
        label: formatDateFilter(dates, today),
        isActive: dates !== null,
      },
      {
        field: 'time',
        label:
          hasTime && filter.matchesOverlap
            ? t('stays.time.during', { times })
            : times,
        isActive: hasTime,
      },
      {
        field: 'weekdays',
        label: formatWeekdayFilter(weekdays),
        isActive: weekdays.length > 0,
      },
      {
        field: 'duration',
        label: formatDurationFilter(minMinutes),
        isActive: minMinutes > 0,
      },
    ];

  return (
    <ChipGroup>
      <Chip
        role="button"
        icon={MapPinIcon}
        label={
          pin
            ? t('stays.pin.within', {
                radius: formatRadius(filter.radiusM, units),
              })
            : t('stays.pin.title')
        }
        isSelected={pin !== null}
        onPress={onEditPin}
      />
      {fieldChips.map(({ field, label, isActive }) => (
        <Chip
          key={field}
          role="button"
          label={label}
          accessibilityLabel={`${t(`stays.${field}.title`)}: ${label}`}
          isSelected={isActive}
          onPress={() => onEditField(field)}
        />
      ))}
      <Chip
        role="checkbox"
        icon={filter.excludesNamedPlaces ? CheckIcon : undefined}
        label={t('stays.excludeNamed')}
        isSelected={filter.excludesNamedPlaces}
        onPress={() =>
          onChange({ excludesNamedPlaces: !filter.excludesNamedPlaces })
        }
      />
    </ChipGroup>
  );
}
