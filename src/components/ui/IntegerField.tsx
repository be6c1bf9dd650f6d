import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type NumberRange, parseIntegerInRange } from '@/lib/numbers';

import { Chip, ChipGroup } from './Chip';
import { TextField } from './TextField';

type Props = {
  label: string;
  initialValue: number;
  range: NumberRange;
  presets: readonly number[];
  formatPreset(value: number): string;
  /** Receives null while the text is not an integer within range. */
  onChange(value: number | null): void;
};

export function IntegerField({
  label,
  initialValue,
  range,
  presets,
  formatPreset,
  onChange,
}: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState(String(initialValue));
  const value = parseIntegerInRange(text, range);

  function changeText(newText: string) {
    setText(newText);
    onChange(parseIntegerInRange(newText, range));
  }

  return (
    <View className="gap-1">
      <TextField
        label={label}
        value={text}
        onChangeText={changeText}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        error={value === null ? t('common.integerError', range) : null}
      />
      <ChipGroup>
        {presets.map(preset => (
          <Chip
            key={preset}
            label={formatPreset(preset)}
            isSelected={preset === value}
            onPress={() => changeText(String(preset))}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
