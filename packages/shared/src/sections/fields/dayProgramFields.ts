import type { FieldDeclarations } from '../../records/fieldDeclarations';

export const DAY_PROGRAM_FIELDS = {
  participationStatus: {
    type: 'enum',
    label: 'Do they have a program or job?',
    options: {
      attending: 'Yes, attending',
      waitlisted: 'On a waiting list',
      searching: 'Still looking',
      none: 'No',
    },
    isCoreField: true,
  },
  programs: {
    type: 'group',
    label: 'Programs, jobs and volunteering',
    rowLabel: 'program',
    fields: {
      name: { type: 'text', label: 'Name' },
      programType: {
        type: 'enum',
        label: 'Kind',
        options: {
          day_habilitation: 'Day program',
          adult_day_health: 'Adult day health',
          supported_employment: 'Job with a coach',
          employment: 'Job',
          volunteering: 'Volunteering',
          recreation: 'Sport or club',
          other: 'Other',
        },
      },
      address: { type: 'text', label: 'Address' },
      schedule: { type: 'text', label: 'Days and hours' },
      contactName: { type: 'text', label: 'Who to ask for' },
      contactPhone: { type: 'phone', label: 'Phone' },
      administersMedication: { type: 'boolean', label: 'Do they give medicine there?' },
      storesRescueMedication: { type: 'boolean', label: 'Is rescue medicine kept there?' },
      requiredItems: { type: 'longText', label: 'What to send along' },
      absencePolicy: {
        type: 'longText',
        label: 'How to report an absence, and how many are allowed',
      },
      authorizationExpiresOn: {
        type: 'date',
        label: 'Approval for this service ends',
        reminder: { type: 'recert', leadDays: 60 },
      },
    },
    isInStaffPlan: true,
  },
  transportArrangements: {
    type: 'group',
    label: 'Rides',
    rowLabel: 'ride',
    fields: {
      organizationName: { type: 'text', label: 'Who drives' },
      dispatchPhone: { type: 'phone', label: 'Number to call' },
      schedule: { type: 'text', label: 'Pick-up and drop-off times' },
      requiresEscortAtArrival: { type: 'boolean', label: 'Must someone meet them?' },
    },
    isInStaffPlan: true,
  },
  authorizedPickupNames: {
    type: 'longText',
    label: 'Who may pick them up',
    help: 'Use the names that the program has on file.',
    isInStaffPlan: true,
  },
  unattendedArrivalInstructions: {
    type: 'longText',
    label: 'What happens if no one is home',
    help: 'What the driver should do, and whom to call.',
    isInStaffPlan: true,
  },
  closureInstructions: {
    type: 'longText',
    label: 'What to do when the program is closed',
    isInStaffPlan: true,
  },
} as const satisfies FieldDeclarations;
