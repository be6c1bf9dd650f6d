import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { SearchIcon, XIcon } from './icons';
import { RoundButton } from './RoundButton';
import { usePalette } from './theme';
import { ThemedIcon } from './ThemedIcon';

type Props = { label: string; value: string; onChangeText(text: string): void };

export function SearchField({ label, value, onChangeText }: Props) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="flex-row items-center rounded-row bg-muted pl-3">
      <ThemedIcon icon={SearchIcon} color="muted-foreground" size={18} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette['muted-foreground']}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 rounded-row px-2 py-2 text-input text-foreground"
      />
      {value !== '' && (
        <RoundButton
          variant="plain"
          icon={XIcon}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
