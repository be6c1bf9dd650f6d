import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { formatWeekday } from '@/i18n/format';
import {
  WEEKDAYS_FROM_MONDAY,
  WEEKEND_DAYS,
  WORKDAYS,
} from '@/lib/time/time-of-day';

import { OverlapSwitch } from './OverlapSwitch';
import type { FilterFormProps } from './TimeFilterForm';

const PRESETS: { name: 'any' | 'workdays' | 'weekend'; weekdays: number[] }[] =
  [
    { name: 'any', weekdays: [] },
    { name: 'workdays', weekdays: WORKDAYS },
    { name: 'weekend', weekdays: WEEKEND_DAYS },
  ];

export function WeekdayFilterForm({ filter, onChange }: FilterFormProps) {
  const { t } = useTranslation();
  const isSelected = (weekday: number) => filter.weekdays.includes(weekday);
  const presetIndex = PRESETS.findIndex(
    ({ weekdays }) =>
      weekdays.length === filter.weekdays.length && weekdays.every(isSelected),
  );

  function toggleWeekday(weekday: number) {
    onChange({
      weekdays: isSelected(weekday)
        ? filter.weekdays.filter(other => other !== weekday)
        : [...filter.weekdays, weekday],
    });
  }

  return (
    <>
      <SegmentedControl
        label={t('stays.weekdays.title')}
        options={PRESETS.map(({ name }, index) => ({
          value: index,
          label: t(`stays.weekdays.${name}`),
        }))}
        value={presetIndex}
        onChange={index => onChange({ weekdays: PRESETS[index]!.weekdays })}
      />
      <ChipGroup>
        {WEEKDAYS_FROM_MONDAY.map(weekday => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'long')}
            isSelected={isSelected(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ChipGroup>
      <OverlapSwitch
        isOn={filter.matchesOverlap}
        onChange={matchesOverlap => onChange({ matchesOverlap })}
      />
    </>
  );
}
