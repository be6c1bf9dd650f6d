import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';

const GUTTER = 16;

// A changed filter replaces the rows, and following one of them would scroll the filter away.
const VISIBLE_CONTENT_POSITION = { disabled: true };

type Props<Item> = FlashListProps<Item> & {
  bottomInset: number;
  ref?: Ref<FlashListRef<Item>>;
};

export function PageList<Item>({ bottomInset, ...listProps }: Props<Item>) {
  return (
    <FlashList
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingBottom: bottomInset,
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      {...listProps}
    />
  );
}
