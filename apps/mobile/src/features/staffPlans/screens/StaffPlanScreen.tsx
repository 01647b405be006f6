import { getAcknowledgementStatus } from '@kinrelay/shared/staffPlans/acknowledgement';
import { findOwnAssignment } from '@kinrelay/shared/staffPlans/assignments';
import { buildStaffPlanDocument } from '@kinrelay/shared/staffPlans/staffPlanDocument';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { HeaderButton } from '@/components/ui/HeaderButton';
import { Notice } from '@/components/ui/Notice';
import { DocumentHeaderCard } from '@/features/exports/components/DocumentHeaderCard';
import { DocumentScreen } from '@/features/exports/components/DocumentScreen';
import { SharePdfButton } from '@/features/exports/components/SharePdfButton';
import { useToday } from '@/features/exports/hooks/useToday';
import type { StaffPlanKey } from '@/services/api/endpoints/staffPlans';
import { AcknowledgeButton } from '../components/AcknowledgeButton';
import { AcknowledgementNotice } from '../components/AcknowledgementNotice';
import { StaffPlanLinks } from '../components/StaffPlanLinks';
import { StaffPlanLoader, type StaffPlanProps } from '../components/StaffPlanLoader';
import { useStaffPlanDraftStore } from '../store/useStaffPlanDraftStore';

const SCREEN_TITLE = 'Staff plan';

function StaffPlanView({ record, plan }: StaffPlanProps): ReactNode {
  const navigation = useNavigation();
  const hasDraft = useStaffPlanDraftStore((state) => Boolean(state.planDraftByPlanId[plan.id]));
  const document = buildStaffPlanDocument(record, plan.fields, useToday(record.timeZone));
  const isOwner = record.permissions.role === 'owner';
  const assignment = findOwnAssignment(record.permissions, plan);
  const status = assignment && getAcknowledgementStatus(record, plan, assignment);
  const needsAcknowledgement = status !== undefined && status.state !== 'current';
  const handleEdit = (): void =>
    navigation.navigate('StaffPlanEditor', { recordId: record.id, planId: plan.id });
  const shareButton = (
    <SharePdfButton record={record} title={SCREEN_TITLE} documentPath={`staff-plans/${plan.id}`} />
  );

  return (
    <DocumentScreen
      title={SCREEN_TITLE}
      recordId={record.id}
      sections={document.sections}
      hasShortcuts
      footnote={document.disclaimer}
      endAction={needsAcknowledgement && shareButton}
      headerAction={
        isOwner && <HeaderButton label="Edit" icon="pencil-outline" onPress={handleEdit} />
      }
      footer={
        needsAcknowledgement ? <AcknowledgeButton record={record} plan={plan} /> : shareButton
      }
    >
      <AppText variant="pageTitle" isHeading>
        {plan.fields.title}
      </AppText>
      {status && <AcknowledgementNotice status={status} />}
      {isOwner && hasDraft && (
        <Notice
          tone="warning"
          message="You have changes that are not saved. Staff cannot see them yet."
          action={{ label: 'Continue editing', onPress: handleEdit }}
        />
      )}
      <StaffPlanLinks record={record} plan={plan} />
      {isOwner && (
        <AppText variant="label" color="onSurfaceVariant" isHeading>
          Preview: everything this plan shows staff
        </AppText>
      )}
      <DocumentHeaderCard record={record} document={document} />
    </DocumentScreen>
  );
}

export function StaffPlanScreen({ route }: StaticScreenProps<StaffPlanKey>): ReactNode {
  return <StaffPlanLoader {...route.params} title={SCREEN_TITLE} component={StaffPlanView} />;
}
