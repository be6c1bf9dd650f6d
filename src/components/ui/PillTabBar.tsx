import { cx } from 'class-variance-authority';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import type { LucideIcon } from './icons';
import { Overlay } from './Overlay';
import { sharedStyles } from './theme';
import { ThemedIcon } from './ThemedIcon';

const BAR_HEIGHT = 60;
const BAR_MARGIN = 12;

/** A screen sets this as its tabBarStyle to hide the bar. */
export const HIDDEN_TAB_BAR_STYLE = { display: 'none' } as const;

function useBarBottom() {
  return Math.max(useSafeAreaInsets().bottom, BAR_MARGIN);
}

/** The height at the bottom of a tab screen that content must keep clear. */
export function useTabBarInset() {
  return useBarBottom() + BAR_HEIGHT + BAR_MARGIN;
}

type Tab = {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress(): void;
};

export function PillTabBar({ tabs }: { tabs: Tab[] }) {
  const bottom = useBarBottom();
  return (
    <Overlay
      className="absolute inset-x-0 items-center px-4"
      style={{ bottom }}
    >
      <View
        role="tablist"
        className="w-full max-w-[330px] flex-row rounded-full border border-border bg-card p-1"
        style={[sharedStyles.shadow, { height: BAR_HEIGHT }]}
      >
        {tabs.map(({ label, icon, isSelected, onPress }) => {
          const color = isSelected ? 'primary' : 'muted-foreground';
          return (
            <Pressable
              key={label}
              role="tab"
              aria-selected={isSelected}
              onPress={onPress}
              className={cx(
                'flex-1 items-center justify-center gap-0.5 rounded-full active:opacity-60',
                isSelected && 'bg-accent',
              )}
            >
              <ThemedIcon icon={icon} color={color} />
              <AppText variant="small" color={color} numberOfLines={1}>
                {label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </Overlay>
  );
}
