import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useEffect, useMemo, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {spacing} from '../theme/layout';
import {CardSlice} from './CardSlice';
import {layoutStyles} from './layoutStyles';
import {Row} from './Row';
import {useScreenLayout} from './useScreenLayout';

/** Swipeable rows are costly to mount, so fewer than the default are kept beyond the screen. */
const DRAW_DISTANCE = 150;

export interface CardSection<Item> {
  items: readonly Item[];
  /** Called only while the section's first row is on screen. */
  renderHeading: () => ReactElement;
}

/** The header is a row: FlashList mounts a full screen of rows below a ListHeaderComponent of any height. */
type ListRow<Item> = 'header' | {section: CardSection<Item>; item: Item};

interface Props<Item> {
  /** Totals and charts. They precede `header`, or have their own column when the layout `hasColumns`. */
  overview: ReactElement;
  /** Scrolls with the list. */
  header: ReactElement;
  sections: readonly CardSection<Item>[];
  /** The list scrolls to its top when this value changes. */
  scrollResetKey?: string;
  renderItem: (item: Item) => ReactElement;
}

/** A virtualized list in which each section is one card under its heading. */
export function CardSectionList<Item extends {id: string}>({
  overview,
  header,
  sections,
  scrollResetKey,
  renderItem,
}: Props<Item>): ReactElement {
  const {hasColumns} = useScreenLayout();
  const listRef = useRef<FlashListRef<ListRow<Item>>>(null);
  const rows = useMemo(
    (): ListRow<Item>[] => [
      'header',
      ...sections.flatMap(section => section.items.map(item => ({section, item}))),
    ],
    [sections],
  );

  useEffect(() => {
    listRef.current?.scrollToTop({animated: false});
  }, [scrollResetKey]);

  function renderRow(row: ListRow<Item>): ReactElement {
    if (row === 'header') {
      return (
        <View style={styles.header}>
          {!hasColumns && overview}
          {header}
        </View>
      );
    }
    const {section, item} = row;
    const isFirst = item === section.items[0];
    const isLast = item === section.items.at(-1);
    return (
      <View style={isLast && styles.lastRow}>
        {isFirst && section.renderHeading()}
        <CardSlice isFirst={isFirst} isLast={isLast}>
          {renderItem(item)}
        </CardSlice>
      </View>
    );
  }

  return (
    <Row gap={spacing.gap} align="stretch" style={layoutStyles.fill}>
      {hasColumns && (
        <ScrollView style={layoutStyles.halfColumn} contentContainerStyle={styles.header}>
          {overview}
        </ScrollView>
      )}
      <View style={layoutStyles.halfColumn}>
        <FlashList
          ref={listRef}
          data={rows}
          drawDistance={DRAW_DISTANCE}
          keyExtractor={row => (row === 'header' ? row : row.item.id)}
          getItemType={row => (row === 'header' ? row : 'item')}
          renderItem={({item: row}) => renderRow(row)}
          maintainVisibleContentPosition={{disabled: true}}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.gap, paddingBottom: spacing.small},
  lastRow: {paddingBottom: spacing.gap},
});
