import type { FieldDeclarations } from '../../records/fieldDeclarations';

export const GUARDIANSHIP_FIELDS = {
  arrangementType: {
    type: 'enum',
    label: 'How decisions are made now',
    options: {
      independent: 'Independent',
      parent_of_minor: 'Parent of minor',
      supported_decision_making: 'Supported decision making',
      power_of_attorney: 'Power of attorney',
      limited_guardianship: 'Limited guardianship',
      full_guardianship: 'Full guardianship',
      pending: 'Pending',
      informal: 'Informal',
      other: 'Other',
    },
    isCoreField: true,
    isOnEmergencySheet: true,
  },
  medicalConsentName: {
    type: 'text',
    label: 'Who can agree to medical care',
    isCoreField: true,
    isOnEmergencySheet: true,
  },
  medicalConsentPhone: {
    type: 'phone',
    label: 'Their phone',
    isCoreField: true,
    isOnEmergencySheet: true,
  },
  decisionMakers: {
    type: 'group',
    label: 'People with a legal role now',
    rowLabel: 'item',
    fields: {
      name: { type: 'text', label: 'Name' },
      role: {
        type: 'enum',
        label: 'Role',
        options: {
          guardian_of_person: 'Guardian of person',
          guardian_of_estate: 'Guardian of estate',
          guardian_of_both: 'Guardian of both',
          health_care_agent: 'Health care agent',
          financial_agent: 'Financial agent',
          supporter: 'Supporter',
          other: 'Other',
        },
      },
      phone: { type: 'phone', label: 'Phone' },
      authorityScope: { type: 'longText', label: 'What the papers let them decide' },
    },
  },
  jointDecisionRule: {
    type: 'enum',
    label: 'If there are two, must both agree?',
    options: { joint: 'Joint', independent: 'Independent', divided: 'Divided', unknown: 'Unknown' },
    isOnEmergencySheet: true,
  },
  retainedRights: {
    type: 'longText',
    label: 'Decisions the person makes for themselves',
    isInStaffPlan: true,
  },
  decisionSupports: { type: 'longText', label: 'How to help them decide', isInStaffPlan: true },
  successorGuardians: {
    type: 'group',
    label: 'Who is next in line',
    rowLabel: 'item',
    fields: {
      name: { type: 'text', label: 'Name' },
      phone: { type: 'phone', label: 'Phone' },
      appointmentStatus: {
        type: 'enum',
        label: 'How official it is',
        options: {
          not_asked: 'Not asked',
          agreed: 'Agreed',
          nominated_in_writing: 'Nominated in writing',
          court_appointed: 'Court appointed',
        },
      },
    },
  },
  courtName: { type: 'text', label: 'Court, county and state' },
  caseNumber: { type: 'text', label: 'Case number', isSensitive: true },
  orderIssuedOn: { type: 'date', label: 'Date of the order' },
  lettersExpireOn: {
    type: 'date',
    label: 'Guardianship papers run out',
    reminder: { type: 'renewal', leadDays: 60 },
  },
  annualReportDueOn: {
    type: 'date',
    label: 'Next report to the court',
    reminder: { type: 'renewal', leadDays: 45 },
  },
  courtApprovalRequirements: { type: 'longText', label: "Things that need the court's permission" },
  hasAdvanceDirective: {
    type: 'boolean',
    label: 'Is there a signed paper about life-saving care?',
    isOnEmergencySheet: true,
  },
  prohibitedContacts: {
    type: 'longText',
    label: 'People who may not visit or pick up',
    isInStaffPlan: true,
  },
  attorneyName: { type: 'text', label: 'Lawyer' },
  attorneyPhone: { type: 'phone', label: "Lawyer's phone" },
  originalDocumentLocation: { type: 'text', label: 'Where the certified copies are' },
} as const satisfies FieldDeclarations;
