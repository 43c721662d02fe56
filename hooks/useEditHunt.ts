import { useCallback } from 'react';

import { useStores } from './AppProvider';
import { openPremium } from './navigation';
import { HuntRuleError } from '../lib/huntRules';
import { MAX_EGG_COUNT } from '../lib/limits';
import type { HuntEdit } from '../store/huntsStore';

/** Returns a function that shows the planner why a hunt rule refused an edit. */
export function useReportRuleError() {
  const { showToast } = useStores().feedback.getState();
  return useCallback(
    ({ rule }: HuntRuleError) => {
      if (rule === 'eggLimit') showToast(`This hunt is full. It holds ${MAX_EGG_COUNT} eggs.`);
      else openPremium();
    },
    [showToast],
  );
}

/** Returns a function that applies and saves an edit. It returns false when a rule refuses it. */
export function useEditHunt(huntId: string) {
  const { editHunt } = useStores().hunts.getState();
  const reportRuleError = useReportRuleError();
  return useCallback(
    (edit: HuntEdit): boolean => {
      try {
        editHunt(huntId, edit);
        return true;
      } catch (error) {
        if (!(error instanceof HuntRuleError)) throw error;
        reportRuleError(error);
        return false;
      }
    },
    [editHunt, huntId, reportRuleError],
  );
}
