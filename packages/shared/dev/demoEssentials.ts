import type { ScopeValues } from '../src/records/scopeFields';
import type { ListScope } from '../src/records/scopes';
import { addDays, addRowIds, DEMO_PHONES } from './demoValues';

export function buildDemoIdentity(today: string): ScopeValues<'identity'> {
  return {
    name: 'Daniel Alvarez',
    preferredName: 'Danny',
    dob: addDays(today, -8150),
    diagnosis: 'Autism, moderate intellectual disability, epilepsy',
    functionalSummary:
      'Walks, dresses and eats on his own. Talks with a tablet and a few words. Needs help with medication, bathing, money and crossing streets.',
    weight: '154 lb (70 kg)',
    weighedOn: addDays(today, -24),
    usualBaseline: 'Alert and steady on his feet. Hums and rocks when content. Little eye contact.',
    devices: 'Vagus nerve stimulator (VNS), left chest. The magnet is on his backpack strap.',
    thingsToAvoid:
      'No MRI until neurology has checked the VNS. Diphenhydramine (Benadryl) makes him very agitated.',
    preferredHospital: 'Lakeshore University Hospital',
    timeZone: 'America/Chicago',
  };
}

export const DEMO_SAFETY: ScopeValues<'safety'> = {
  elopement: true,
  choking: true,
  supervision: 'line_of_sight',
  notes:
    'He heads for trains and does not watch for traffic. If he is missing, call 911 and look at the Logan Square station first. Never alone in a bath or pool.',
};

function buildDemoMedications(today: string): ScopeValues<'medications'>[] {
  const prescriber = 'Dr. Nguyễn';
  return [
    {
      name: 'Levetiracetam (Keppra)',
      kind: 'scheduled',
      dose: '1,000 mg',
      schedule: '8 AM and 8 PM',
      route: 'By mouth',
      purpose: 'Seizures',
      instructions: 'In applesauce. If he misses a dose, call neurology.',
      prescriber,
      refillDue: addDays(today, 5),
    },
    {
      name: 'Sertraline (Zoloft)',
      kind: 'scheduled',
      dose: '50 mg',
      schedule: '8 AM',
      route: 'By mouth',
      purpose: 'Anxiety',
      prescriber: 'Dr. Rao',
      refillDue: addDays(today, 19),
    },
    {
      name: 'Melatonin',
      kind: 'scheduled',
      dose: '3 mg',
      schedule: '9 PM',
      route: 'By mouth',
      purpose: 'Sleep',
    },
    {
      name: 'Topiramate (Topamax)',
      kind: 'tapering',
      taperSteps: addRowIds([
        {
          startsOn: addDays(today, -18),
          endsOn: addDays(today, -5),
          dose: '50 mg',
          schedule: '8 AM and 8 PM',
        },
        {
          startsOn: addDays(today, -4),
          endsOn: addDays(today, 9),
          dose: '25 mg',
          schedule: '8 AM and 8 PM',
        },
        {
          startsOn: addDays(today, 10),
          endsOn: addDays(today, 23),
          dose: '25 mg',
          schedule: '8 PM only',
        },
      ]),
      route: 'By mouth',
      purpose: 'Seizures',
      instructions: 'Being stopped slowly after a kidney stone.',
      prescriber,
    },
    {
      name: 'Midazolam nasal spray (Nayzilam)',
      kind: 'rescue',
      dose: '5 mg',
      whenToGive: 'Seizure ≥ 5 min, or 3 seizures in an hour',
      minimumInterval: '10 minutes',
      dailyMaximum: '2 sprays',
      route: 'One spray in one nostril',
      purpose: 'Stopping a seizure',
      instructions: 'No second spray if he is very sleepy or breathing badly.',
      prescriber,
      refillDue: addDays(today, 140),
    },
    {
      name: 'Acetaminophen (Tylenol)',
      kind: 'as_needed',
      dose: '650 mg',
      whenToGive: 'Pain, or fever over 100.4 °F',
      minimumInterval: '6 hours',
      dailyMaximum: '4 doses',
      route: 'By mouth',
      purpose: 'Pain or fever',
    },
    {
      name: 'Risperidone (Risperdal)',
      kind: 'scheduled',
      dose: '0.5 mg',
      schedule: '8 PM',
      route: 'By mouth',
      purpose: 'Irritability',
      isStopped: true,
      stoppedOn: addDays(today, -610),
      stopReason: 'Weight gain and daytime sleepiness',
    },
  ];
}

export function buildDemoLists(today: string): { [Scope in ListScope]: ScopeValues<Scope>[] } {
  return {
    allergies: [
      { substance: 'Penicillin', reaction: 'Hives and throat swelling', severity: 'severe' },
      { substance: 'Adhesive tape', reaction: 'Itchy rash. Use paper tape.', severity: 'mild' },
    ],
    medications: buildDemoMedications(today),
    protocols: [
      {
        kind: 'seizure',
        recognitionSigns:
          'He stares and smacks his lips, then stiffens and jerks for 1 to 2 minutes.',
        steps: [
          'Start timing. Ease him to the floor and onto his side.',
          'Swipe the VNS magnet once over his left chest.',
          'Put nothing in his mouth and do not hold him down.',
          'At 5 minutes, give the nasal spray and call 911.',
          'Stay with him. He usually sleeps for an hour afterward.',
        ].join('\n'),
        rescueMed: 'Midazolam nasal spray (Nayzilam)',
        rescueMedLocation: 'Red pouch in his backpack. A spare is above the fridge.',
        emergencyCallCriteria:
          'Seizure ≥ 5 min, trouble breathing, an injury, or any seizure in water',
      },
    ],
    contacts: [
      {
        kind: 'emergency',
        name: 'Maria Alvarez',
        phone: DEMO_PHONES.maria,
        relationship: 'Mother and guardian',
        callOrder: 'first',
      },
      {
        kind: 'emergency',
        name: 'Sofia Alvarez',
        phone: DEMO_PHONES.sofia,
        relationship: 'Sister',
        callOrder: 'second',
      },
      {
        kind: 'emergency',
        name: 'Ruth Kowalski',
        phone: DEMO_PHONES.ruth,
        relationship: 'Next-door neighbor',
        callOrder: 'third',
      },
      {
        kind: 'pcp',
        name: 'Dr. Anita Rao',
        phone: '(773) 555-0107',
        relationship: 'Boulevard Family Medicine',
      },
      {
        kind: 'other',
        name: 'Dr. Linh Nguyễn',
        phone: '(312) 555-0134 ext. 12',
        relationship: 'Neurologist',
      },
      {
        kind: 'pharmacy',
        name: 'Kedzie Corner Pharmacy',
        phone: '(773) 555-0188',
        relationship: 'Open 24 hours',
      },
    ],
    coverage: [
      {
        kind: 'medicaid',
        insurerName: 'Illinois Medicaid',
        insurerPhone: '(800) 555-0112',
        recertDue: addDays(today, 41),
      },
      {
        kind: 'insurance',
        insurerName: 'Prairie Mutual Health PPO',
        insurerPhone: '(800) 555-0155',
      },
    ],
  };
}
