import type { PlanOverview } from '@kinrelay/shared/billing/billingSchemas';
import {
  PAID_PLANS,
  PLAN_NAMES,
  STORE_PRODUCT_IDS,
  type PaidPlan,
} from '@kinrelay/shared/billing/plans';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Group } from '@/components/ui/Group';
import { Notice } from '@/components/ui/Notice';
import { StatusPill } from '@/components/ui/StatusPill';
import { getServices } from '@/services/Services';
import { PlanOfferCard } from './PlanOfferCard';

interface PlanOffersProps {
  subscription: PlanOverview['subscription'];
  userId: string;
}

export function PlanOffers({ subscription, userId }: PlanOffersProps): ReactNode {
  const { billing } = getServices();
  const products = useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(Object.values(STORE_PRODUCT_IDS)),
    enabled: billing.isAvailable,
  });
  const purchase = useMutation({
    mutationFn: (plan: PaidPlan) => billing.purchase(STORE_PRODUCT_IDS[plan], userId),
  });
  const restoration = useMutation({ mutationFn: () => billing.restore() });
  const paidPlan =
    subscription?.status === 'active' || subscription?.status === 'grace'
      ? subscription.plan
      : null;

  return (
    <Group title="Plans">
      {!billing.isAvailable && (
        <Notice
          tone="info"
          message="Plans cannot be bought on this device. A plan bought on an iPhone or iPad works here too, and support can help."
        />
      )}
      <ErrorNotice error={products.error} onRetry={products.refetch} />
      {PAID_PLANS.map((plan) => {
        const product = products.data?.find(
          ({ productId }) => productId === STORE_PRODUCT_IDS[plan]
        );
        const isChosen = purchase.variables === plan;
        return (
          <PlanOfferCard key={plan} plan={plan} displayPrice={product?.displayPrice}>
            <ErrorNotice error={isChosen && purchase.error} />
            {isChosen && purchase.data === 'pending' && (
              <Notice
                tone="info"
                isAnnounced
                message="The purchase is waiting for approval. Your plan starts once it is approved."
              />
            )}
            {isChosen && purchase.data === 'purchased' && (
              <Notice
                tone="success"
                message={
                  plan === paidPlan
                    ? 'Thank you. Your plan is active.'
                    : 'This plan starts when your current one ends.'
                }
              />
            )}
            {plan === paidPlan && <StatusPill label="Your plan" tone="success" icon="check" />}
            {plan !== paidPlan && product && (
              <Button
                label={`Choose ${PLAN_NAMES[plan]}`}
                variant={plan === 'guardian' ? 'filled' : 'tonal'}
                isLoading={isChosen && purchase.isPending}
                onPress={() => purchase.mutate(plan)}
              />
            )}
          </PlanOfferCard>
        );
      })}
      {billing.isAvailable && (
        <>
          <AppText variant="secondary">
            Plans renew each year through your Apple Account until you cancel them there. The people
            you invite never pay.
          </AppText>
          <ErrorNotice error={restoration.error} />
          {restoration.isSuccess && (
            <Notice
              tone={restoration.data > 0 ? 'success' : 'info'}
              isAnnounced
              message={
                restoration.data > 0
                  ? 'Your purchases are restored.'
                  : 'This Apple Account has no current Kinrelay plan.'
              }
            />
          )}
          <Button
            label="Restore purchases"
            variant="text"
            isLoading={restoration.isPending}
            onPress={restoration.mutate}
          />
        </>
      )}
    </Group>
  );
}
