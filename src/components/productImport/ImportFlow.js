import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToastActions } from '../../context/ToastContext';
import { importProducts } from '../../db/productImport';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useImportSource } from '../../hooks/useImportSource';
import ImportPreviewStep from './ImportPreviewStep';
import ImportSourceStep from './ImportSourceStep';

/** Reads a source, previews it, saves the chosen rows and opens POS. */
export default function ImportFlow({ booth, existingProducts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToastActions();
  const writeDatabase = useDatabaseWrite();
  const source = useImportSource();
  const [sheetName, setSheetName] = useState(null);
  const disableGuard = useDiscardGuard(Boolean(source.content) || source.pastedText !== '');

  async function saveRows(rows) {
    const { isSaved } = await writeDatabase(importProducts, { boothId: booth.id, rows });
    if (!isSaved) return;
    disableGuard();
    navigation.popTo('BoothHub', { boothId: booth.id, screen: 'PointOfSale' });
    showToast({ title: t('productImport.added', { count: rows.length }) });
  }

  if (!source.content) return <ImportSourceStep booth={booth} source={source} />;

  const { fileName, sheets } = source.content;
  const sheet = sheets.find(({ name }) => name === sheetName) ?? sheets[0];
  return (
    <ImportPreviewStep
      // Decisions refer to row numbers, so they are reset with the sheet.
      key={sheet.name}
      sourceName={fileName ?? t('productImport.pastedRows')}
      sheet={sheet}
      sheetNames={sheets.map(({ name }) => name)}
      members={booth.members}
      existingProducts={existingProducts}
      onSheetChange={setSheetName}
      onSourceChange={source.clearOutcome}
      onSave={saveRows}
    />
  );
}
