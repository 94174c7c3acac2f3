import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import AppText from '../AppText';
import CardSegment from '../CardSegment';
import PillChip from '../PillChip';
import { sharedStyles } from '../sharedStyles';
import ImportErrorRow from './ImportErrorRow';
import ImportOwnerRow from './ImportOwnerRow';
import ImportProductRow from './ImportProductRow';
import ImportSummaryCard from './ImportSummaryCard';

/** Lists what needs the user's attention first, and then the new products. */
export default function ImportPreviewList({ sheet, plan, members, onSelectRows, onOwnerPress }) {
  const sections = [
    { key: 'owners', data: plan.unknownOwners },
    { key: 'errors', data: sheet.errors },
    { key: 'duplicates', data: plan.rows.filter((row) => row.duplicateKind), isSelectable: true },
    { key: 'products', data: plan.rows.filter((row) => !row.duplicateKind), isSelectable: true },
  ];

  function renderRow(sectionKey, row) {
    if (sectionKey === 'owners')
      return <ImportOwnerRow owner={row} members={members} onPress={() => onOwnerPress(row)} />;
    if (sectionKey === 'errors') return <ImportErrorRow error={row} />;
    return <ImportProductRow row={row} members={members} onPress={() => onSelectRows([row], !row.isSelected)} />;
  }

  return (
    <SectionList
      sections={sections.filter((section) => section.data.length > 0)}
      keyExtractor={(row) => String(row.rowNumber ?? row.ownerKey)}
      stickySectionHeadersEnabled={false}
      initialNumToRender={16}
      windowSize={5}
      contentContainerStyle={sharedStyles.listContent}
      ListHeaderComponent={<ImportSummaryCard sheet={sheet} selectedCount={plan.selectedRows.length} />}
      renderSectionHeader={({ section }) => <SectionHeading section={section} onSelectRows={onSelectRows} />}
      renderItem={({ item, index, section }) => (
        <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
          {renderRow(section.key, item)}
        </CardSegment>
      )}
    />
  );
}

function SectionHeading({ section, onSelectRows }) {
  const { t } = useTranslation();
  const title = t(`productImport.sections.${section.key}.title`);
  const areAllSelected = section.data.every((row) => row.isSelected);
  const toggleLabel = t(areAllSelected ? 'productImport.deselectAll' : 'productImport.selectAll');

  return (
    <View style={styles.heading}>
      <View style={sharedStyles.fill}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="small" color={palette.muted}>
          {t(`productImport.sections.${section.key}.hint`)}
        </AppText>
      </View>
      {section.isSelectable && section.data.length > 1 && (
        <PillChip
          label={toggleLabel}
          aria-label={`${toggleLabel}, ${title}`}
          onPress={() => onSelectRows(section.data, !areAllSelected)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.xl,
    paddingBottom: space.sm,
    paddingLeft: space.xs,
  },
});
