import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { ClassicCard } from './ClassicCard';
import { LocationTile } from './LocationTile';
import { NoSearchResults } from './NoSearchResults';
import { RoomFilter } from './RoomFilter';
import { SearchField } from './SearchField';
import { useIsPremium } from '../../hooks/useStoreState';
import { useGridLayout } from '../../hooks/useWindowLayout';
import { hasClassicRiddle, isLocationLocked, ROOM_NAMES, type Room } from '../../lib/library';
import { toLocationRows, type LocationRow } from '../../lib/locationRows';
import { searchLocations } from '../../lib/searchLocations';
import { spacing } from '../../theme';
import type { HuntScreenProps } from '../shell/HuntRoute';
import { PremiumBadge } from '../ui/Badge';
import { useScrollContentStyle } from '../ui/Screen';
import { SectionLabel } from '../ui/Section';

const MIN_TILE_WIDTH = 88;

export function LibraryTab({ hunt }: HuntScreenProps) {
  const isPremium = useIsPremium();
  const contentStyle = useScrollContentStyle();
  const { columnCount, tileWidth } = useGridLayout(MIN_TILE_WIDTH, spacing.md);
  const [query, setQuery] = useState('');
  const [room, setRoom] = useState<Room | null>(null);
  const matches = searchLocations(query, room);
  const isClassicShown = query === '' || matches.some(hasClassicRiddle);
  const usedLocationIds = new Set(hunt.eggs.map((egg) => egg.locationId));

  function renderRow({ headingRoom, locations }: LocationRow) {
    return (
      <View style={styles.row}>
        {headingRoom && (
          <SectionLabel
            label={ROOM_NAMES[headingRoom]}
            accessory={!isPremium && <PremiumBadge />}
          />
        )}
        <View style={styles.tiles}>
          {/* Keyed by column, so that a search updates tiles instead of remounting them. */}
          {locations.map((location, columnIndex) => (
            <LocationTile
              key={columnIndex}
              huntId={hunt.id}
              location={location}
              width={tileWidth}
              isLocked={isLocationLocked(location, isPremium)}
              isInHunt={usedLocationIds.has(location.id)}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <FlatList
      data={toLocationRows(matches, columnCount)}
      renderItem={({ item }) => renderRow(item)}
      initialNumToRender={3}
      maxToRenderPerBatch={2}
      windowSize={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <View style={styles.header}>
          <SearchField query={query} onChange={setQuery} />
          {isClassicShown && <ClassicCard hunt={hunt} />}
          <RoomFilter selectedRoom={room} onSelect={setRoom} />
        </View>
      }
      ListEmptyComponent={<NoSearchResults huntId={hunt.id} room={room} />}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  row: { gap: spacing.sm, paddingTop: spacing.md },
  tiles: { flexDirection: 'row', gap: spacing.md },
});
