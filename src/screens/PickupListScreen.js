import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../components/ActionButton';
import HubTabLayout from '../components/HubTabLayout';
import IconButton from '../components/IconButton';
import EmptyPickupList from '../components/pickups/EmptyPickupList';
import PickupFilterBar from '../components/pickups/PickupFilterBar';
import PickupList from '../components/pickups/PickupList';
import QueryContent from '../components/QueryContent';
import SearchBar from '../components/SearchBar';
import { sharedStyles } from '../components/sharedStyles';
import { space } from '../constants/theme';
import { useCurrentBooth } from '../context/BoothContext';
import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
import { usePickupList } from '../hooks/usePickupList';

export default function PickupListScreen({ navigation }) {
  const { t } = useTranslation();
  const booth = useCurrentBooth();
  const { query, statusFilter, searchText, setStatusFilter, setSearchText, loadNextPage } = usePickupList(booth.id);
  const [isSearching, setIsSearching] = useState(false);
  const isFocused = useIsFocused();
  const isReadOnly = booth.readOnlyReason !== null;
  const hasPickups = query.data?.counts.all > 0;

  function toggleSearch() {
    setIsSearching(!isSearching);
    setSearchText('');
  }

  useAndroidBackButton(isFocused && isSearching, toggleSearch);

  function renderPickups({ pickups, counts }) {
    if (!hasPickups && !isSearching) return <EmptyPickupList reason={isReadOnly ? 'readOnly' : 'all'} />;

    const listKind = isSearching ? 'search' : statusFilter;
    const matchCount = isSearching ? pickups.length : counts[statusFilter];
    return (
      <>
        <View style={sharedStyles.centeredColumn}>
          {isSearching ? (
            <SearchBar
              label={t('pickups.list.search')}
              value={searchText}
              onChangeText={setSearchText}
              onClose={toggleSearch}
            />
          ) : (
            <PickupFilterBar statusFilter={statusFilter} counts={counts} onChange={setStatusFilter} />
          )}
        </View>
        {matchCount === 0 ? (
          <EmptyPickupList reason={listKind} />
        ) : (
          // The key resets the scroll position when the filter changes.
          <PickupList
            key={listKind}
            pickups={pickups}
            isPendingOnly={statusFilter === 'pending'}
            isReadOnly={isReadOnly}
            onEndReached={loadNextPage}
          />
        )}
      </>
    );
  }

  const searchButton = <IconButton icon="search-outline" label={t('pickups.list.search')} onPress={toggleSearch} />;

  return (
    <HubTabLayout action={hasPickups && !isSearching && searchButton}>
      <QueryContent query={query}>{renderPickups}</QueryContent>
      {!isReadOnly && (
        <View style={[sharedStyles.centeredColumn, styles.footer]}>
          <ActionButton
            icon="camera"
            label={t('pickups.photographQr')}
            onPress={() => navigation.navigate('PickupCamera', { boothId: booth.id })}
          />
        </View>
      )}
    </HubTabLayout>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: space.page, paddingTop: space.sm, paddingBottom: space.md },
});
