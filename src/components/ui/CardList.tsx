import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../common/theme';

function ItemSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualized list of cards, for a Screen that is not scrollable itself. */
export function CardList<TItem>(listProps: FlashListProps<TItem>): ReactElement {
  return (
    <FlashList
      ItemSeparatorComponent={ItemSeparator}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // By default an item inserted at the top stays hidden above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  separator: { height: SPACING.sm },
});
