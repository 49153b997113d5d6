import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useActions } from '@/hooks/useActions';
import { useAttempt } from '@/hooks/useAttempt';
import { useServices } from '@/hooks/useServices';

import { STORE_NAMES } from './planWords';

interface CancelSubscriptionSheetProps {
  productId: string;
  onDone: () => void;
}

export function CancelSubscriptionSheet({ productId, onDone }: CancelSubscriptionSheetProps) {
  const { device } = useServices();
  const { manageSubscription } = useActions();
  const { attempt, busy, refusal } = useAttempt();
  return (
    <ConfirmSheet
      title="Pro is yours for good"
      message={`Your subscription doesn’t end by itself. Cancel it in your ${STORE_NAMES[device.platform]} account, or it will keep charging you.`}
      confirmTitle="Manage subscription"
      cancelTitle="Later"
      variant="morning"
      busy={busy}
      error={refusal?.message}
      onConfirm={() => attempt(() => manageSubscription(productId).then(onDone))}
      onCancel={onDone}
    />
  );
}
