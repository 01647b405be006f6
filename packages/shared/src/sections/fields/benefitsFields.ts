import type { FieldDeclarations } from '../../records/fieldDeclarations';

export const BENEFITS_FIELDS = {
  benefitStatus: {
    type: 'enum',
    label: 'Do they get any benefits?',
    help: 'Such as SSI, a Medicaid waiver or food assistance.',
    options: { receiving: 'Yes, receiving', applied: 'Applied and waiting', none: 'No' },
    isCoreField: true,
  },
  programs: {
    type: 'group',
    label: 'Benefits',
    help: 'Their Medicaid number and renewal date belong in Insurance and Medicaid.',
    rowLabel: 'benefit',
    fields: {
      programType: {
        type: 'enum',
        label: 'Benefit',
        options: {
          ssi: 'SSI',
          ssdi: 'SSDI',
          childhood_disability: 'Childhood disability benefits (DAC)',
          medicaid_waiver: 'Medicaid waiver',
          snap: 'Food assistance (SNAP)',
          housing: 'Housing assistance',
          veterans: 'Veterans benefits',
          state_supplement: 'State supplement',
          other: 'Other',
        },
      },
      name: { type: 'text', label: 'Program name and state' },
      status: {
        type: 'enum',
        label: 'Where it stands',
        options: {
          active: 'Receiving',
          applied: 'Applied',
          waitlisted: 'On a waiting list',
          appealing: 'Appealing',
          suspended: 'Suspended',
          ended: 'Ended',
        },
      },
      caseNumber: { type: 'text', label: 'Case or claim number', isSensitive: true },
      monthlyAmount: { type: 'text', label: 'Monthly amount' },
      contactName: { type: 'text', label: 'Who to ask for' },
      contactPhone: { type: 'phone', label: 'Phone' },
      appliedOn: { type: 'date', label: 'Date applied or joined the waiting list' },
      recertificationDueOn: {
        type: 'date',
        label: 'Renew by',
        help: 'Letters call this re-certification or redetermination.',
        reminder: { type: 'recert', leadDays: 60 },
      },
      responseDueOn: {
        type: 'date',
        label: 'Reply or appeal by',
        reminder: { type: 'recert', leadDays: 14 },
      },
      renewalInstructions: {
        type: 'longText',
        label: 'Papers needed, and changes they told us to report',
      },
    },
  },
  socialSecurityNumber: {
    type: 'text',
    label: 'Social Security number (you can leave this out)',
    isSensitive: true,
  },
  caseManagerName: { type: 'text', label: 'Case manager' },
  caseManagerPhone: { type: 'phone', label: 'Case manager’s phone' },
  waiverServices: {
    type: 'group',
    label: 'Services the waiver pays for',
    rowLabel: 'service',
    fields: {
      name: { type: 'text', label: 'Service and provider' },
      authorizedHours: { type: 'text', label: 'Approved hours' },
      authorizationExpiresOn: {
        type: 'date',
        label: 'Approval ends',
        reminder: { type: 'recert', leadDays: 60 },
      },
    },
  },
  servicePlanReviewOn: {
    type: 'date',
    label: 'Next service plan meeting',
    reminder: { type: 'appointment', leadDays: 30 },
  },
  selfDirectionInstructions: {
    type: 'longText',
    label: 'If you hire staff yourself: who employs them and signs timesheets',
  },
  payeeName: {
    type: 'text',
    label: 'Who receives their Social Security money (representative payee)',
    help: 'Social Security appoints this person.',
  },
  payeePhone: { type: 'phone', label: 'Payee’s phone' },
  proposedSuccessorPayee: { type: 'text', label: 'Who we hope will apply to do that next' },
  payeeBankName: { type: 'text', label: 'Bank it goes to' },
  payeeAccountNumber: { type: 'text', label: 'Account number', isSensitive: true },
  payeeReportDueOn: {
    type: 'date',
    label: 'Payee report due, if one is required',
    reminder: { type: 'recert', leadDays: 30 },
  },
  disabilityOnsetEvidence: {
    type: 'longText',
    label: 'Where to find proof the disability began in childhood',
    help: 'Old evaluations and school records are often asked for years later.',
  },
  resourceLimitNotes: {
    type: 'longText',
    label: 'What we were told about savings and income limits',
    help: 'Include who told you, and when.',
  },
} as const satisfies FieldDeclarations;
