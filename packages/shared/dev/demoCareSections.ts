import type { ScopeValues } from '../src/records/scopeFields';
import { addDays, addRowIds, DEMO_PHONES } from './demoValues';

type CareSectionKey =
  'routines' | 'communication' | 'behavior' | 'diet' | 'education' | 'dayProgram';

export function buildDemoCareSections(today: string): {
  [Key in CareSectionKey]: ScopeValues<Key>;
} {
  return {
    routines: {
      dailySteps: addRowIds([
        {
          dayType: 'daily',
          localTime: '7:00 AM',
          activity: 'Wake up and read the picture schedule',
          instructions: 'Open the blinds and give him ten quiet minutes.',
          isRequired: true,
        },
        {
          dayType: 'weekday',
          localTime: '8:30 AM',
          activity: 'Van to the day program',
          instructions: 'Check his backpack for the red pouch and the tablet.',
        },
        {
          dayType: 'daily',
          localTime: '4:00 PM',
          activity: 'Walk to watch the trains',
          instructions: 'Three trains, then home. Count them down together.',
        },
        { dayType: 'daily', localTime: '8:30 PM', activity: 'Shower, pajamas and the train book' },
      ]),
      personalCareTasks: addRowIds([
        {
          taskType: 'bathing',
          assistanceLevel: 'supervision',
          instructions: 'Showers only, with the door unlocked. Set the water temperature for him.',
        },
        {
          taskType: 'oral_care',
          assistanceLevel: 'partial',
          instructions: 'He starts and you finish. Unflavored toothpaste.',
        },
      ]),
      sleepInstructions:
        'In bed by 9:30 PM with the fan on. Turn on the seizure monitor and leave the door ajar.',
      travelInstructions: 'Back seat with the child lock on. Walk on the traffic side of him.',
    },
    communication: {
      primaryMethod: 'aac_device',
      primaryLanguage: 'English, and everyday Spanish',
      expressiveCommunication: 'Short sentences on his tablet, or he leads you by the wrist.',
      receptiveCommunication: 'One short sentence at a time, then wait ten seconds.',
      yesNoSignals: 'Thumbs up for yes. Pushes your hand away for no. Repeating you is not a yes.',
      painIndicators: 'Stops humming, bites his wrist and presses on the place that hurts.',
      communicationSignals: addRowIds([
        {
          observedSignal: '“Doors closing”',
          interpretation: 'He has had enough',
          expectedResponse: 'Stop, and offer a quiet room.',
        },
      ]),
      communicationAids: addRowIds([
        {
          name: 'Tablet in a blue case',
          usageInstructions: 'Charges overnight on the kitchen counter. It goes wherever he goes.',
          fallbackMethod: 'Picture cards in his backpack',
        },
      ]),
    },
    behavior: {
      baselineBehavior: 'He hums, lines up his model trains and shows you the transit map.',
      selfRegulationBehaviors: 'Rocking and hand flapping. They help him stay calm.',
      sensorySensitivities: 'Sirens, bright lights and unexpected touch.',
      preferredActivities: 'Trains, 500-piece puzzles and baking with Sofia.',
      distressTriggers: 'A change of plan with no warning, being rushed, and crowds.',
      deescalationSteps: 'Dim the lights, offer his headphones and let one person talk.',
      transitionSupports: 'Move the card on his picture schedule and set a five-minute timer.',
      examinationSupports: 'Show each step on yourself first. Numbing cream before needles.',
      prohibitedInterventions: 'Never restrain him or take away his tablet.',
    },
    diet: {
      feedingRoute: 'oral',
      foodTexture: 'level_6',
      liquidConsistency: 'level_0',
      mealAssistanceLevel: 'supervision',
      mealInstructions: 'He eats fast. Serve half at a time, cut small, and sit with him.',
      restrictedFoods: addRowIds([{ name: 'Grapes, hot dogs and popcorn', reason: 'choking' }]),
      preferredFoods: 'Arroz con pollo, applesauce and vanilla yogurt.',
      hydrationInstructions: 'Three refills of his green bottle a day.',
      nextSwallowEvaluationOn: addDays(today, 96),
    },
    education: {
      enrollmentStatus: 'finished',
      schoolName: 'Northwest Transition Center',
      schoolPlanType: 'iep',
      accommodations: 'Picture instructions, extra time and a quiet place to take a break.',
      currentGoals: 'Doing his own laundry and paying with a card.',
    },
    dayProgram: {
      participationStatus: 'attending',
      programs: addRowIds([
        {
          name: 'Greenhouse Works',
          programType: 'day_habilitation',
          schedule: 'Monday to Friday, 9 AM to 3 PM',
          contactName: 'Tasha Greene',
          contactPhone: DEMO_PHONES.dayProgram,
          storesRescueMedication: true,
          requiredItems: 'Lunch, tablet, headphones and the red pouch.',
        },
      ]),
      transportArrangements: addRowIds([
        {
          organizationName: 'Northside Access Vans',
          dispatchPhone: '(773) 555-0170',
          schedule: 'Pick-up 8:30 AM, home by 3:30 PM',
          requiresEscortAtArrival: true,
        },
      ]),
      authorizedPickupNames: 'Maria Alvarez, Sofia Alvarez, James Okafor and Ruth Kowalski.',
    },
  };
}
