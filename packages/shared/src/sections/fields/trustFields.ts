import type { FieldDeclarations } from '../../records/fieldDeclarations';

export const TRUST_FIELDS = {
  trustStatus: {
    type: 'enum',
    label: 'Is there a special needs trust?',
    options: {
      none: 'No',
      planned: 'We plan to set one up',
      created_by_will: 'A will creates it later',
      unfunded: 'Yes, with no money in it yet',
      funded: 'Yes, with money in it',
    },
    isCoreField: true,
  },
  trusts: {
    type: 'group',
    label: 'Trusts',
    rowLabel: 'trust',
    fields: {
      legalName: { type: 'text', label: 'Exact name of the trust' },
      trustType: {
        type: 'enum',
        label: 'Kind, as your lawyer described it',
        options: {
          third_party: 'Third-party',
          first_party: 'First-party',
          pooled_third_party: 'Pooled, third-party',
          pooled_first_party: 'Pooled, first-party',
          unknown: 'Not sure',
        },
      },
      establishedOn: { type: 'date', label: 'Date signed' },
      taxId: { type: 'text', label: 'Tax number', isSensitive: true },
      institutionName: { type: 'text', label: 'Bank or organization' },
      accountNumbers: { type: 'longText', label: 'Account numbers', isSensitive: true },
      hasMedicaidPayback: { type: 'boolean', label: 'Does it say Medicaid is repaid?' },
      distributionProcedure: { type: 'longText', label: 'How to ask for money' },
      taxFilingDueOn: {
        type: 'date',
        label: 'Tax return due',
        reminder: { type: 'renewal', leadDays: 45 },
      },
      originalDocumentLocation: { type: 'text', label: 'Where the signed original is' },
    },
  },
  trustContacts: {
    type: 'group',
    label: 'Trustees and advisers',
    rowLabel: 'trustee or adviser',
    fields: {
      name: { type: 'text', label: 'Name' },
      role: {
        type: 'enum',
        label: 'Role',
        options: {
          trustee: 'Trustee',
          co_trustee: 'Co-trustee',
          successor_trustee: 'Next trustee',
          trust_protector: 'Trust protector',
          attorney: 'Lawyer',
          accountant: 'Accountant',
          financial_adviser: 'Financial adviser',
          executor: 'Executor',
        },
      },
      phone: { type: 'phone', label: 'Phone' },
    },
  },
  fundingSources: {
    type: 'group',
    label: 'Money meant to go into a trust',
    rowLabel: 'source of money',
    fields: {
      sourceType: {
        type: 'enum',
        label: 'Kind',
        options: {
          life_insurance: 'Life insurance',
          retirement_account: 'Retirement account',
          will: 'Left in a will',
          real_estate: 'Home or land',
          other: 'Other',
        },
      },
      institutionName: { type: 'text', label: 'Company' },
      accountNumber: { type: 'text', label: 'Policy or account number', isSensitive: true },
      namedBeneficiary: {
        type: 'text',
        label: 'Who the form names to receive it',
        help: 'Copy the beneficiary exactly as the form has it.',
      },
      premiumDueOn: {
        type: 'date',
        label: 'Next payment due',
        reminder: { type: 'renewal', leadDays: 30 },
      },
    },
  },
  hasAbleAccount: {
    type: 'boolean',
    label: 'Is there an ABLE savings account?',
    help: 'A savings account made for people with disabilities.',
    isCoreField: true,
  },
  ableProgramName: { type: 'text', label: 'ABLE program' },
  ableAccountNumber: { type: 'text', label: 'ABLE account number', isSensitive: true },
  ableAuthorizedSigner: { type: 'text', label: 'Who manages the ABLE account' },
  ableSuccessorSigner: { type: 'text', label: 'Who is named to manage it next' },
  recurringExpenses: {
    type: 'group',
    label: 'Bills that must keep being paid',
    rowLabel: 'bill',
    fields: {
      description: { type: 'text', label: 'Bill' },
      amount: { type: 'text', label: 'Amount' },
      paymentSource: { type: 'text', label: 'Who or what pays it (no numbers here)' },
    },
  },
  spendingPreferences: {
    type: 'longText',
    label: 'How we hope the money is used (wishes, not instructions)',
  },
  adviserGuidance: { type: 'longText', label: 'What our advisers said about gifts and spending' },
  nextLegalReviewOn: {
    type: 'date',
    label: 'Next review with the lawyer',
    reminder: { type: 'appointment', leadDays: 30 },
  },
} as const satisfies FieldDeclarations;
