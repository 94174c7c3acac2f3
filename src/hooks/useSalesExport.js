import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../components/ConfirmSheet';
import ExportFailureSheet from '../components/export/ExportFailureSheet';
import { useDatabase } from '../context/DatabaseContext';
import { useOpenOverlay } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { useToastActions } from '../context/ToastContext';
import { getExportData, getExportScope } from '../db/salesExport';
import { buildExportFileName } from '../domain/exportFileName';
import { buildSalesWorkbook, WORKBOOK_MIME_TYPE } from '../services/workbook/salesWorkbook';
import { useAsyncAction } from './useAsyncAction';

/** Returns `{ startExport, isExporting }`. An export ends in the share sheet or in a message that says why not. */
export function useSalesExport(boothId) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const database = useDatabase();
  const { files } = useServices();
  const openOverlay = useOpenOverlay();
  const { showToast } = useToastActions();

  const [shareWorkbook, isExporting] = useAsyncAction(async (onShareError) => {
    // Building the workbook blocks the JavaScript thread, so the busy state must be on screen first.
    await waitForPaint();
    const exportData = await database.runQuery(getExportData, { boothId });
    const uri = await files.writeOutboxFile({
      fileName: buildExportFileName(exportData.booth.name, new Date()),
      bytes: await buildSalesWorkbook(exportData, t),
    });
    // Not awaited: on iOS the promise stays pending while the share sheet is open.
    files.shareFile({ uri, mimeType: WORKBOOK_MIME_TYPE }).catch(onShareError);
  });

  async function confirmScope({ saleCount, omittedSaleCount }) {
    if (saleCount === 0) {
      showToast({ tone: 'warning', title: t('salesExport.noSales.title'), message: t('salesExport.noSales.message') });
      return false;
    }
    if (omittedSaleCount === 0) return true;

    const isConfirmed = await openOverlay(ConfirmSheet, {
      icon: 'document-text-outline',
      tone: 'rose',
      title: t('salesExport.freeLimit.title', { count: omittedSaleCount }),
      message: t('salesExport.freeLimit.message', { saleCount }),
      confirmLabel: t('salesExport.freeLimit.confirm', { saleCount }),
      cancelLabel: t('salesExport.freeLimit.viewPlan'),
    });
    if (isConfirmed === false) navigation.navigate('Plan', { reason: 'export_limit' });
    return isConfirmed === true;
  }

  async function offerRetry(error) {
    const shouldRetry = await openOverlay(ExportFailureSheet, { error });
    if (shouldRetry) await startExport();
  }

  async function startExport() {
    try {
      const scope = await database.runQuery(getExportScope, { boothId });
      if (await confirmScope(scope)) await shareWorkbook(offerRetry);
    } catch (error) {
      await offerRetry(error);
    }
  }

  return { startExport, isExporting };
}

// The first callback runs before the frame that shows the pending render, and the second one after it.
function waitForPaint() {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}
