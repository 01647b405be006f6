import { PLAN_LIMITS, PLAN_NAMES, type PaidPlan } from '@kinrelay/shared/billing/plans';
import { formatFileSize } from '@kinrelay/shared/documents/fileSizes';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';

const { family, guardian } = PLAN_LIMITS;

const PLAN_FEATURES: Record<PaidPlan, string[]> = {
  family: [
    `Up to ${family.recordCount} care records and ${family.memberCount} circle members`,
    'Check-ins, hand-off and staff plans',
    `${formatFileSize(family.storageBytes)} of vault storage`,
  ],
  guardian: [
    'Everything in Family',
    'Unlimited records and circle members',
    `${formatFileSize(guardian.storageBytes)} of vault storage`,
    'Data and activity log export',
    'Yearly drill and priority support',
  ],
};

interface PlanOfferCardProps {
  plan: PaidPlan;
  displayPrice: string | undefined;
  children: ReactNode;
}

export function PlanOfferCard({ plan, displayPrice, children }: PlanOfferCardProps): ReactNode {
  return (
    <Card>
      <Stack gap="xxs">
        <AppText variant="dialogTitle" isHeading>
          {PLAN_NAMES[plan]}
        </AppText>
        {displayPrice ? (
          <AppText variant="cardTitle" color="primary">
            {displayPrice} a year
          </AppText>
        ) : null}
      </Stack>
      <Stack gap="xs">
        {PLAN_FEATURES[plan].map((feature) => (
          <Row key={feature} gap="xs">
            <Icon name="check" color="success" size={20} />
            <AppText>{feature}</AppText>
          </Row>
        ))}
      </Stack>
      {children}
    </Card>
  );
}
