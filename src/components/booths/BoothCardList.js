import { FlatList, StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useBoothMenu } from '../../hooks/useBoothMenu';
import { sharedStyles } from '../sharedStyles';
import BoothCard from './BoothCard';

/** The cards of a `getBoothOverview` result, each with its menu. The booth `firstBoothId` is listed first. */
export default function BoothCardList({ overview, firstBoothId, header, footer, contentStyle, onOpenBooth }) {
  const openBoothMenu = useBoothMenu(overview);
  const orderedBooths = [
    ...overview.booths.filter((booth) => booth.id === firstBoothId),
    ...overview.booths.filter((booth) => booth.id !== firstBoothId),
  ];

  return (
    <FlatList
      data={orderedBooths}
      renderItem={({ item }) => <BoothCard booth={item} onOpen={onOpenBooth} onOpenMenu={openBoothMenu} />}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={[sharedStyles.listContent, styles.content, contentStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.sm },
});
