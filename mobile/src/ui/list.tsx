import { LegendList } from "@legendapp/list/react-native";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Column } from "./layout.tsx";
import { usePullToRefresh } from "./screen.tsx";
import { QueryState } from "./states.tsx";
import { SPACE } from "./theme.ts";

const USUAL_ROW_HEIGHT = 64;

interface Props<Item> {
  query: UseQueryResult;
  items: Item[] | undefined;
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  empty?: ReactNode;
}

/** A virtual list with pull to refresh, and its query's loading, error and empty states. */
export function List<Item>({
  query,
  items,
  keyOf,
  renderItem,
  header,
  empty,
}: Props<Item>): ReactNode {
  const pull = usePullToRefresh();
  return (
    <LegendList
      {...pull}
      data={items ?? []}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      estimatedItemSize={USUAL_ROW_HEIGHT}
      recycleItems={false}
      maintainVisibleContentPosition={false}
      style={styles.list}
      ListHeaderComponent={
        <Column gap="m" style={styles.item}>
          <QueryState query={query} />
          {header}
          {items?.length === 0 && empty}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  item: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.s },
});
