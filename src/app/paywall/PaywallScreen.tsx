import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useLargeText } from '@/components/display';
import { Header } from '@/components/Header';
import { Horizon } from '@/components/Horizon';
import { Note } from '@/components/Note';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/constants/theme';
import type { Plan } from '@/domain/pro/entitlement';
import { needlessSubscription, offersFor, savingOf } from '@/domain/pro/offers';
import { useActions } from '@/hooks/useActions';
import { useAppState } from '@/hooks/useAppState';
import { useLoad } from '@/hooks/useLoad';
import { useServices } from '@/hooks/useServices';

import type { RouteProps } from '../navigation/routes';
import { CancelSubscriptionSheet } from './CancelSubscriptionSheet';
import { Pitch } from './Pitch';
import { PlanCard } from './PlanCard';
import { describeCharge, describePrice, PLAN_NAMES } from './planWords';
import { useCheckout } from './useCheckout';

/** Below this height the small print would hide the third plan, so it scrolls, and only the price stays put. */
const TALL_PHONE = 780;

export function PaywallScreen({ navigation }: RouteProps<'Paywall'>) {
  const { device } = useServices();
  const { status, value: products = [], retry } = useLoad(useActions().loadProducts);
  const { waitingFor, message, buy, restore } = useCheckout();
  const entitlement = useAppState((state) => state.entitlement);
  const [onArrival] = useState(entitlement);
  const [plan, setPlan] = useState<Plan>(onArrival.isPro ? 'lifetime' : 'yearly');
  const [toldToCancel, setToldToCancel] = useState(false);
  const { height } = useSafeAreaFrame();
  const cramped = useLargeText() || height < TALL_PHONE;

  const offers = offersFor(onArrival, products);
  const chosen = offers.find((offer) => offer.plan === plan) ?? offers[0];
  const toCancel = toldToCancel ? null : needlessSubscription(entitlement);

  // A purchase, a restore and a pending payment that clears all end here.
  const gained =
    entitlement.isPro && (entitlement.source !== onArrival.source || entitlement.source === 'lifetime');
  const done = useIsFocused() && gained && !toCancel;
  useEffect(() => {
    if (done) navigation.goBack();
  }, [done, navigation]);

  const price = chosen && (
    <Text preset="secondary" color={colors.softText} centered>
      {describePrice(chosen)}
    </Text>
  );
  const smallPrint = (
    <View>
      <Text preset="caption" centered style={styles.twoLines}>
        {chosen && describeCharge(chosen, device.platform)}
      </Text>
      <View style={styles.links}>
        <Button
          variant="link"
          title="Restore purchases"
          busy={waitingFor === 'restore'}
          disabled={waitingFor !== null || status === 'loading'}
          onPress={restore}
        />
        <Button
          variant="link"
          title="Terms"
          onPress={() => navigation.navigate('Legal', { page: 'terms' })}
        />
        <Button
          variant="link"
          title="Privacy"
          onPress={() => navigation.navigate('Legal', { page: 'privacy' })}
        />
      </View>
    </View>
  );

  return (
    <Screen
      backdrop={<Horizon />}
      contentStyle={styles.ground}
      header={<Header onClose={navigation.goBack} />}
      footer={
        <>
          {message && <Note tone={message.tone}>{message.text}</Note>}
          {status === 'failed' && !message && (
            <Banner
              tone="error"
              icon="cloud-offline"
              title="The store can’t be reached"
              message="Check your connection. Your alarms work without it."
            />
          )}
          {status === 'failed' ? (
            <Button variant="morning" title="Try again" style={styles.pill} onPress={retry} />
          ) : (
            <Button
              variant="morning"
              title={chosen ? `Continue with ${PLAN_NAMES[chosen.plan]}` : 'Continue'}
              busy={waitingFor === 'purchase' || (cramped && status === 'loading')}
              disabled={!chosen || waitingFor !== null}
              style={styles.pill}
              onPress={() => chosen && buy(chosen.id)}
            />
          )}
          {cramped ? price : smallPrint}
        </>
      }
      sheet={
        toCancel && <CancelSubscriptionSheet productId={toCancel} onDone={() => setToldToCancel(true)} />
      }
    >
      <Pitch />
      {status === 'loading' && (
        <ActivityIndicator
          aria-label="Loading prices"
          size="large"
          color={colors.morning}
          style={!cramped && styles.spinner}
        />
      )}
      {chosen && onArrival.source && <Text preset="section">Your plan: {PLAN_NAMES[onArrival.source]}</Text>}
      {chosen && (
        <View role="radiogroup" aria-label="Plan" style={styles.plans}>
          {offers.map((offer) => (
            <PlanCard
              key={offer.id}
              product={offer}
              saving={savingOf(offer, products)}
              chosen={offer === chosen}
              disabled={waitingFor !== null}
              onPress={() => setPlan(offer.plan)}
            />
          ))}
        </View>
      )}
      {onArrival.renewingProductId && chosen?.plan === 'lifetime' && (
        <Note>Lifetime doesn’t end your subscription. You’ll get a link to cancel it after you buy.</Note>
      )}
      {cramped && smallPrint}
    </Screen>
  );
}

const styles = StyleSheet.create({
  ground: { paddingTop: 0, paddingBottom: space.tight, backgroundColor: colors.nearHill },
  // As high as three plans, so that nothing moves when the prices arrive.
  spinner: { height: 212 },
  plans: { gap: space.tight + 2 },
  twoLines: { minHeight: 32 },
  pill: { borderRadius: radius.pill },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginHorizontal: -space.tight },
});
