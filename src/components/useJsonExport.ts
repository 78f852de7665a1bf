import { useState } from 'react';
import { useActions } from '../store/StoreProvider';

const ERROR_TEXTS = {
  'write-failed': "Couldn't create file",
  'share-failed': 'Couldn’t open the share sheet',
};

export function useJsonExport(): { isExporting: boolean; exportJson: () => Promise<void> } {
  const actions = useActions();
  const [isExporting, setIsExporting] = useState(false);

  // There is no success message: the share sheet resolves in the same way when the user cancels.
  async function exportJson(): Promise<void> {
    setIsExporting(true);
    const result = await actions.exportJson();
    setIsExporting(false);
    if (result !== 'shared') actions.showMessage({ text: ERROR_TEXTS[result] });
  }

  return { isExporting, exportJson };
}
