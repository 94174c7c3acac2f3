import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PRODUCT_COUNT } from '../../constants/limits';
import { space } from '../../constants/theme';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useImportPlan } from '../../hooks/useImportPlan';
import ActionButton from '../ActionButton';
import ChipRow from '../ChipRow';
import NoticeBanner from '../NoticeBanner';
import PillChip from '../PillChip';
import ScreenLayout from '../ScreenLayout';
import { sharedStyles } from '../sharedStyles';
import ImportPreviewList from './ImportPreviewList';

/** `sheet` is one result of `parseSheets`. `onSave` receives the selected rows. */
export default function ImportPreviewStep({
  sourceName,
  sheet,
  sheetNames,
  members,
  existingProducts,
  onSheetChange,
  onSourceChange,
  onSave,
}) {
  const { t } = useTranslation();
  const { plan, selectRows, chooseOwner } = useImportPlan({ products: sheet.products, members, existingProducts });
  const { selectedRows, blocker, remainingCapacity } = plan;
  const [saveRows, isSaving] = useAsyncAction(() => onSave(selectedRows));

  const fixFooter = <ActionButton label={t('productImport.fixSource')} onPress={onSourceChange} />;
  const saveFooter = (
    <>
      {blocker && (
        <NoticeBanner
          message={t(`productImport.blockers.${blocker}`, { maxCount: MAX_PRODUCT_COUNT, remainingCapacity })}
          style={styles.blocker}
        />
      )}
      <ActionButton
        label={t('productImport.add', { count: selectedRows.length })}
        disabled={blocker !== null || selectedRows.length === 0}
        isBusy={isSaving}
        onPress={saveRows}
      />
    </>
  );

  return (
    <ScreenLayout
      title={t('productImport.preview')}
      subtitle={sourceName}
      action={
        <PillChip
          variant="tinted"
          label={t('productImport.changeSource')}
          disabled={isSaving}
          onPress={onSourceChange}
        />
      }
      footer={sheet.products.length > 0 ? saveFooter : fixFooter}
    >
      {sheetNames.length > 1 && (
        <View role="radiogroup" aria-label={t('productImport.sheets')} style={sharedStyles.centeredColumn}>
          <ChipRow>
            {sheetNames.map((name) => (
              <PillChip
                key={name}
                icon="grid-outline"
                label={name}
                isSelected={name === sheet.name}
                onPress={() => onSheetChange(name)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <ImportPreviewList
        sheet={sheet}
        plan={plan}
        members={members}
        onSelectRows={selectRows}
        onOwnerPress={chooseOwner}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  blocker: { marginBottom: space.sm },
});
