import { useState } from 'react';

import { useServices } from './AppProvider';
import { useFeedbackStore } from './useStoreState';
import type { Hunt } from '../lib/hunt';
import { toPrintableHunt } from '../lib/print/toPrintableHunt';

export function usePrintHunt() {
  const { printer, photoStorage } = useServices();
  const showToast = useFeedbackStore((state) => state.showToast);
  const [isPrinting, setIsPrinting] = useState(false);

  async function printHunt(hunt: Hunt) {
    setIsPrinting(true);
    try {
      await printer.printHunt(toPrintableHunt(hunt, photoStorage.getPhotoUri));
    } catch {
      showToast('Printing didn’t start. Try again.');
    }
    setIsPrinting(false);
  }

  return { isPrinting, printHunt };
}
