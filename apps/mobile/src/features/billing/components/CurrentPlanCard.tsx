import type { PlanOverview } from '@kinrelay/shared/billing/billingSchemas';
import { PLAN_LIMITS, PLAN_NAMES, TRIAL_DAYS } from '@kinrelay/shared/billing/plans';
import { formatFileSize } from '@kinrelay/shared/documents/fileSizes';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { getServices } from '@/services/Services';
import { describeSubscription } from '../describeSubscription';

const USAGE_METERS = [
  { key: 'recordCount', label: 'Care records', formatAmount: String },
  { key: 'memberCount', label: 'Circle members', formatAmount: String },
  { key: 'storageBytes', label: 'Vault storage', formatAmount: formatFileSize },
] as const;

interface CurrentPlanCardProps {
  overview: PlanOverview;
}

export function CurrentPlanCard({
  overview: { subscription, usage },
}: CurrentPlanCardProps): ReactNode {
  const needsAttention = subscription?.status === 'lapsed' || subscription?.status === 'grace';
  return (
    <Card>
      <CardHeading
        icon={needsAttention ? 'alert-outline' : 'star-four-points-outline'}
        tone={needsAttention ? 'warning' : 'secondary'}
        title={subscription ? `${PLAN_NAMES[subscription.plan]} plan` : 'You do not need a plan'}
        message={describeSubscription(subscription, getServices().clock.now())}
      />
      {!subscription && (
        <AppText color="onSurfaceVariant">
          If you create a record of your own, you start a free {TRIAL_DAYS}-day Family trial.
        </AppText>
      )}
      {subscription &&
        USAGE_METERS.map(({ key, label, formatAmount }) => {
          const limit = PLAN_LIMITS[subscription.plan][key];
          const isLimited = Number.isFinite(limit);
          return (
            <Stack key={key} gap="xxs">
              <Row gap="xxs" isWrapping>
                <AppText variant="label" style={styles.meterLabel}>
                  {label}
                </AppText>
                <AppText variant="secondary">
                  {formatAmount(usage[key]) +
                    (isLimited ? ` of ${formatAmount(limit)}` : ', no limit')}
                </AppText>
              </Row>
              {isLimited && (
                <ProgressBar
                  label={label}
                  progress={usage[key] / limit}
                  tone={usage[key] >= limit ? 'warning' : 'primary'}
                />
              )}
            </Stack>
          );
        })}
    </Card>
  );
}

const styles = StyleSheet.create({
  meterLabel: { flexGrow: 1 },
});
