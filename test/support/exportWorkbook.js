// exceljs keeps the setTimeout that it finds on loading, so it must load before a test fakes the timers.
import 'exceljs/dist/exceljs.bare.min.js';

import { screen, waitFor } from '@testing-library/react-native';

import { getExportData } from '../../src/db/salesExport';
import { createI18n } from '../../src/locales/createI18n';
import { buildSalesWorkbook } from '../../src/services/workbook/salesWorkbook';
import { flushUpdates } from './interactions';

// On the fake clock.
const EXPORT_TIMEOUT_MS = 60_000;

/** Resolves with the bytes of the booth's workbook, built without the screens. */
export async function buildBoothWorkbook(database, boothId, languageCode = 'en') {
  return buildSalesWorkbook(await database.runQuery(getExportData, { boothId }), createI18n(languageCode).t);
}

/** Advances the clock until the rendered Export button is no longer busy. */
export async function waitForExport() {
  await waitFor(() => expect(screen.queryAllByText('Exporting').length).toBe(0), { timeout: EXPORT_TIMEOUT_MS });
  await flushUpdates();
}
