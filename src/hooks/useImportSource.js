import { useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { parseSheets } from '../domain/importPlan';
import { readPastedSheet } from '../services/pastedTextReader';
import { readWorkbookFile } from '../services/workbookReader';
import { useAsyncAction } from './useAsyncAction';

/**
 * The first step of an import. `mode` is 'file' or 'paste'.
 * `readSource()` sets either `content`, which is `{ fileName, sheets }`, or `error`.
 */
export function useImportSource() {
  const { files } = useServices();
  const [mode, setMode] = useState('file');
  const [pastedText, setPastedText] = useState('');
  const [{ content, error }, setOutcome] = useState({});

  async function readContent() {
    if (mode === 'paste') return { fileName: null, sheets: parseSheets([readPastedSheet(pastedText)]) };
    const file = await files.pickFile();
    return file && { fileName: file.name, sheets: parseSheets(await readWorkbookFile(file)) };
  }

  function clearOutcome() {
    setOutcome({});
  }

  const [readSource, isReading] = useAsyncAction(async () => {
    clearOutcome();
    try {
      setOutcome({ content: await readContent() });
    } catch (readError) {
      setOutcome({ error: readError });
    }
  });

  function changeMode(nextMode) {
    setMode(nextMode);
    clearOutcome();
  }

  return { mode, changeMode, pastedText, setPastedText, readSource, isReading, content, error, clearOutcome };
}
