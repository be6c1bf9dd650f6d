import { Switch } from 'react-native';

import { ListRow } from './ListRow';
import { usePalette } from './theme';

type Props = {
  title: string;
  detail: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
};

export function SwitchRow({ title, detail, isOn, onChange }: Props) {
  const palette = usePalette();
  return (
    <ListRow
      title={title}
      details={[detail]}
      trailing={
        <Switch
          accessibilityLabel={title}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ true: palette.primary, false: palette.gap }}
        />
      }
    />
  );
}
