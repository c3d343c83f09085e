import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../../theme/tokens';
import { JumpIndex } from './JumpIndex';
import { ListCell } from './ListCell';
import { SectionTitle } from './Section';

const JUMP_INDEX_GUTTER = 30;
const BOTTOM_PADDING = 48;

interface GroupedListProps<Item> {
  items: readonly Item[];
  /** Consecutive items with the same title form one card. */
  getSectionTitle: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** The list scrolls to the top when this changes, as for another filter or search. */
  resetKey?: string;
  header?: ReactElement;
  hasJumpIndex?: boolean;
  onEndReached?: () => void;
}

/** A virtualised list drawn as titled cards. */
export function GroupedList<Item extends { id: string }>(
  props: GroupedListProps<Item>,
): ReactElement {
  const { items, getSectionTitle, renderRow, resetKey, header, hasJumpIndex, onEndReached } = props;
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  function isInSameSection(item: Item, neighborIndex: number): boolean {
    const neighbor = items[neighborIndex];
    return neighbor !== undefined && getSectionTitle(neighbor) === getSectionTitle(item);
  }

  function renderItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const isFirst = !isInSameSection(item, index - 1);
    const topClass = isFirst ? 'rounded-t-card' : 'border-t border-divider';
    const bottomClass = isInSameSection(item, index + 1) ? '' : 'rounded-b-card';
    return (
      <View>
        {isFirst && (
          <View className="pb-2 pt-4">
            <SectionTitle>{getSectionTitle(item)}</SectionTitle>
          </View>
        )}
        <View className={`overflow-hidden bg-surface ${topClass} ${bottomClass}`}>
          {renderRow(item)}
        </View>
      </View>
    );
  }

  function scrollToSection(title: string): void {
    const index = items.findIndex((item) => getSectionTitle(item) === title);
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        showsVerticalScrollIndicator={!hasJumpIndex}
        contentContainerStyle={{
          paddingLeft: layout.gutter,
          paddingRight: hasJumpIndex ? JUMP_INDEX_GUTTER : layout.gutter,
          paddingBottom: BOTTOM_PADDING,
        }}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
      />
      {hasJumpIndex && (
        <JumpIndex titles={[...new Set(items.map(getSectionTitle))]} onSelect={scrollToSection} />
      )}
    </View>
  );
}
