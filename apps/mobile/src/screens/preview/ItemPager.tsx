import type { DriveItem, MountedVolume } from '@portside/core';
import { spacing } from '@portside/theme';
import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ItemPage } from './ItemPage';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface ItemPagerProps {
  volume: MountedVolume;
  items: readonly DriveItem[];
  index: number;
  onIndexChange: (index: number) => void;
}

export function ItemPager({ volume, items, index, onIndexChange }: ItemPagerProps) {
  const window = useWindowDimensions();
  const [size, setSize] = useState({ width: window.width, height: window.height });
  const [isZoomed, setIsZoomed] = useState(false);
  const list = useRef<FlatList<DriveItem>>(null);
  const scrolledIndex = useRef(index);

  // Follows an `index` that changed other than by a swipe.
  useEffect(() => {
    if (scrolledIndex.current === index) return;
    scrolledIndex.current = index;
    list.current?.scrollToIndex({ index, animated: false });
  }, [index]);

  function handleScroll(offset: number) {
    const nearestIndex = Math.round(offset / size.width);
    if (nearestIndex === scrolledIndex.current || !items[nearestIndex]) return;
    scrolledIndex.current = nearestIndex;
    onIndexChange(nearestIndex);
  }

  const [initialIndex] = useState(index);
  return (
    <View style={styles.pager} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <FlatList
        ref={list}
        data={items}
        horizontal
        pagingEnabled
        scrollEnabled={!isZoomed}
        showsHorizontalScrollIndicator={false}
        // A decoded photo takes tens of megabytes, so only the neighbouring pages are mounted.
        windowSize={3}
        initialNumToRender={1}
        initialScrollIndex={Math.min(initialIndex, items.length - 1)}
        getItemLayout={(_, itemIndex) => {
          return { index: itemIndex, length: size.width, offset: size.width * itemIndex };
        }}
        keyExtractor={(item) => item.path}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x)}
        renderItem={({ item, index: itemIndex }) => (
          <ItemPage
            item={item}
            uri={volume.getFileUri(item.displayFile.path)}
            size={size}
            isActive={itemIndex === index}
            onZoomChange={setIsZoomed}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, marginTop: spacing.sm },
});
