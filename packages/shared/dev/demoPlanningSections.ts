import type { ScopeValues } from '../src/records/scopeFields';
import { addDays, addRowIds, DEMO_PHONES } from './demoValues';

type PlanningSectionKey = 'benefits' | 'guardianship' | 'trust' | 'living' | 'future';

export function buildDemoPlanningSections(today: string): {
  [Key in PlanningSectionKey]: ScopeValues<Key>;
} {
  return {
    benefits: {
      benefitStatus: 'receiving',
      programs: addRowIds([
        {
          programType: 'ssi',
          name: 'Supplemental Security Income',
          status: 'active',
          monthlyAmount: '$967',
        },
        {
          programType: 'medicaid_waiver',
          name: 'Illinois home-based services',
          status: 'active',
          recertificationDueOn: addDays(today, 152),
          renewalInstructions: 'Bring three bank statements and the latest neurology letter.',
        },
      ]),
      caseManagerName: 'Denise Whitfield',
      caseManagerPhone: DEMO_PHONES.caseManager,
      waiverServices: addRowIds([
        { name: 'Respite with James Okafor', authorizedHours: '12 a week' },
      ]),
      payeeName: 'Maria Alvarez',
      proposedSuccessorPayee: 'Sofia Alvarez',
      resourceLimitNotes: 'Denise told us to keep his own account under $2,000.',
    },
    guardianship: {
      arrangementType: 'limited_guardianship',
      medicalConsentName: 'Maria Alvarez',
      medicalConsentPhone: DEMO_PHONES.maria,
      retainedRights: 'What he wears and eats, how he spends his free time, and whom he sees.',
      decisionSupports: 'Show two choices as pictures, and ask again later to be sure.',
      successorGuardians: addRowIds([
        {
          name: 'Sofia Alvarez',
          phone: DEMO_PHONES.sofia,
          appointmentStatus: 'nominated_in_writing',
        },
      ]),
      courtName: 'Probate Division, Cook County, Illinois',
      annualReportDueOn: addDays(today, 55),
      hasAdvanceDirective: false,
      attorneyName: 'Helen Brandt',
      attorneyPhone: DEMO_PHONES.attorney,
      originalDocumentLocation: 'Gray fire safe in the hall closet',
    },
    trust: {
      trustStatus: 'funded',
      trusts: addRowIds([
        {
          legalName: 'The Daniel Alvarez Supplemental Needs Trust',
          trustType: 'third_party',
          establishedOn: addDays(today, -1320),
          institutionName: 'Lakefront Community Bank',
          distributionProcedure: 'Send the bill to the trustee, who pays it directly.',
        },
      ]),
      trustContacts: addRowIds([
        { name: 'Maria Alvarez', role: 'trustee', phone: DEMO_PHONES.maria },
        { name: 'Sofia Alvarez', role: 'successor_trustee', phone: DEMO_PHONES.sofia },
      ]),
      hasAbleAccount: true,
      ableProgramName: 'Illinois ABLE',
      ableAuthorizedSigner: 'Maria Alvarez',
      spendingPreferences: 'Good staff, a working tablet, and one long train trip every year.',
    },
    living: {
      residences: addRowIds([
        {
          residenceType: 'family_home',
          address: '2418 N. Larkspur Avenue, Chicago, IL 60647',
          householdMembers: 'His mother, and Churro the cat',
          keyholderName: 'Ruth Kowalski',
          keyholderPhone: DEMO_PHONES.ruth,
        },
      ]),
      homeSafetyMeasures:
        'Both doors chime when opened. Daily medication is in the kitchen lockbox.',
      backupCaregivers: addRowIds([
        {
          name: 'Ruth Kowalski',
          phone: DEMO_PHONES.ruth,
          availability: 'Next door with a key. Can stay one night.',
          isRescueTrained: true,
        },
        {
          name: 'James Okafor',
          phone: DEMO_PHONES.james,
          availability: '20 minutes away. Can stay a weekend.',
          isRescueTrained: true,
        },
      ]),
      temporaryPlacement: 'His own bed if at all possible. Otherwise Sofia’s spare room.',
      evacuationPlan:
        'He hides from the alarm in his closet. Bring his headphones and lead him out.',
    },
    future: {
      successorMessage:
        'Sofia, mija, take a breath. You already know the most important thing, which is who your brother is. Everything else is written here. You do not have to be me, and you do not have to do this alone.',
      immediateInstructions:
        'Keep his medication times and his afternoon walk the same. Let him sleep at home and go to Greenhouse Works as usual.',
      handoffTasks: addRowIds([
        {
          description: 'Tell the day program who will meet the van',
          timeframe: 'immediately',
          contactName: 'Tasha Greene',
          contactPhone: DEMO_PHONES.dayProgram,
        },
        {
          description: 'Ask for emergency respite hours',
          timeframe: 'first_week',
          contactName: 'Denise Whitfield',
          contactPhone: DEMO_PHONES.caseManager,
        },
        {
          description: 'Start the successor guardian papers',
          timeframe: 'first_month',
          contactName: 'Helen Brandt',
          contactPhone: DEMO_PHONES.attorney,
        },
      ]),
      bereavementSupport:
        'Use true, plain words and the family photo book. He will ask many times. Give the same answer each time.',
      selfReportedGoals: '“Ride every train. Work with plants. Sofia on Sunday.”',
      familyGoals:
        'A home near the train, work he is proud of, and people who are glad to see him.',
      outcomesToAvoid: 'A large facility, or medication used to keep him quiet.',
      strengths: 'He remembers every birthday and every station. He notices when you are sad.',
      traditions: 'Tamales on Christmas Eve, and the holiday train every December.',
      successorExpectations: 'Be his sister and his advocate. He does not have to live with you.',
    },
  };
}
