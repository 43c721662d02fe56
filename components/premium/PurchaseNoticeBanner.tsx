import { usePurchaseStore } from '../../hooks/useStoreState';
import type { PurchaseNotice } from '../../store/purchaseStore';
import { Notice, type NoticeProps } from '../ui/Notice';

const NOTICES: Record<PurchaseNotice, NoticeProps> = {
  purchased: { tone: 'accent', icon: 'checkmark-circle', message: 'Premium unlocked. Thank you!' },
  restored: { tone: 'accent', icon: 'checkmark-circle', message: 'Premium restored' },
  pending: {
    tone: 'premium',
    icon: 'time',
    message: 'Waiting for approval',
    detail: 'Premium unlocks by itself once the purchase is approved.',
  },
  notFound: {
    tone: 'muted',
    icon: 'information-circle',
    message: 'No purchase found',
    detail: 'Check that you’re signed in to the store account that bought it.',
  },
  unavailable: { tone: 'danger', icon: 'alert-circle', message: 'Purchase unavailable, try later' },
};

/** The result of the latest purchase or restore. */
export function PurchaseNoticeBanner() {
  const notice = usePurchaseStore((state) => state.notice);
  return notice && <Notice {...NOTICES[notice]} />;
}
