import type { BrowserProps } from '../browser/Desk';
import type { StoreMode } from '../FakeBillingService';
import { ActionRow, Choice, Drawer } from './parts';

const MODES: Record<StoreMode, string> = {
  succeed: 'Succeeds',
  cancel: 'Cancels',
  fail: 'Fails',
  pending: 'Awaits approval',
  slow: 'Slow',
  offline: 'Offline',
};

export function StoreDrawer({ browser }: BrowserProps) {
  const { billing } = browser.phone;
  const held = billing.held();
  return (
    <Drawer
      icon="bag-handle"
      color="#D97B00"
      title="Store"
      status={billing.mode === 'succeed' ? '' : MODES[billing.mode]}
    >
      <Choice label="A purchase" value={billing.mode} options={MODES} onChange={window.phone.setStoreMode} />
      <ActionRow
        label="Buy a month of Pro"
        disabled={held.length > 0 || billing.mode !== 'succeed'}
        onPress={() => window.phone.buy('monthly')}
      />
      <ActionRow
        label="Approve the waiting purchase"
        disabled={!billing.pendingPlan}
        onPress={() => browser.run(() => billing.approvePending())}
      />
      <ActionRow
        label="Stop renewing"
        disabled={!held.some(({ renews }) => renews)}
        onPress={() => browser.run(() => billing.cancelRenewal())}
      />
      <ActionRow label="Refund everything" disabled={held.length === 0} onPress={window.phone.refund} />
    </Drawer>
  );
}
