import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import type { StayFilter } from '@/lib/stays/stay-filter';
import { formatMinuteOfDay, parseMinuteOfDay } from '@/lib/time/time-of-day';

import { OverlapSwitch } from './OverlapSwitch';

const FIELDS = ['fromMinute', 'toMinute'] as const;

const PRESETS = [
  { name: 'any', fromMinute: 0, toMinute: 0 },
  { name: 'morning', fromMinute: 6 * 60, toMinute: 11 * 60 },
  { name: 'lunch', fromMinute: 11 * 60, toMinute: 14 * 60 },
  { name: 'afternoon', fromMinute: 14 * 60, toMinute: 18 * 60 },
  { name: 'evening', fromMinute: 18 * 60, toMinute: 22 * 60 },
  { name: 'night', fromMinute: 22 * 60, toMinute: 6 * 60 },
] as const;

export type FilterFormProps = {
  filter: StayFilter;
  onChange(changes: Partial<StayFilter>): void;
};

function formatTimes({
  fromMinute,
  toMinute,
}: Pick<StayFilter, 'fromMinute' | 'toMinute'>) {
  return {
    fromMinute: formatMinuteOfDay(fromMinute),
    toMinute: formatMinuteOfDay(toMinute),
  };
}

export function TimeFilterForm({ filter, onChange }: FilterFormProps) {
  const { t } = useTranslation();
  const [texts, setTexts] = useState(() => formatTimes(filter));

  function changeTexts(newTexts: typeof texts) {
    setTexts(newTexts);
    const fromMinute = parseMinuteOfDay(newTexts.fromMinute);
    const toMinute = parseMinuteOfDay(newTexts.toMinute);
    if (fromMinute !== null && toMinute !== null) {
      onChange({ fromMinute, toMinute });
    }
  }

  return (
    <>
      <ChipGroup>
        {PRESETS.map(preset => (
          <Chip
            key={preset.name}
            label={t(`stays.time.${preset.name}`)}
            isSelected={FIELDS.every(field => preset[field] === filter[field])}
            onPress={() => changeTexts(formatTimes(preset))}
          />
        ))}
      </ChipGroup>
      <View className="flex-row gap-3">
        {FIELDS.map(field => (
          <TextField
            key={field}
            className="flex-1"
            label={t(`stays.time.${field}`)}
            value={texts[field]}
            onChangeText={text => changeTexts({ ...texts, [field]: text })}
            error={
              parseMinuteOfDay(texts[field]) === null
                ? t('stays.time.error')
                : null
            }
            keyboardType="numbers-and-punctuation"
            enterKeyHint="done"
            autoCorrect={false}
            selectTextOnFocus
          />
        ))}
      </View>
      <OverlapSwitch
        isOn={filter.matchesOverlap}
        onChange={matchesOverlap => onChange({ matchesOverlap })}
      />
    </>
  );
}
