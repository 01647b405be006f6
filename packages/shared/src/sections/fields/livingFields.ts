import type { FieldDeclarations } from '../../records/fieldDeclarations';

export const LIVING_FIELDS = {
  residences: {
    type: 'group',
    label: 'Where they live',
    help: 'Add each home where they regularly sleep.',
    rowLabel: 'home',
    fields: {
      residenceType: {
        type: 'enum',
        label: 'Kind of home',
        options: {
          family_home: 'Family home',
          own_home: 'Their own home',
          supported_living: 'Supported living',
          group_home: 'Group home',
          host_home: 'Host home',
          care_facility: 'Care facility',
          other: 'Other',
        },
      },
      address: { type: 'text', label: 'Address' },
      phone: { type: 'phone', label: 'Phone' },
      householdMembers: { type: 'text', label: 'Who else lives there' },
      keyholderName: { type: 'text', label: 'Who has a spare key' },
      keyholderPhone: { type: 'phone', label: 'Key holder’s phone' },
      entryInstructions: {
        type: 'longText',
        label: 'Door codes and hidden keys',
        isSensitive: true,
      },
      leaseRenewalOn: {
        type: 'date',
        label: 'Lease renews',
        reminder: { type: 'renewal', leadDays: 60 },
      },
    },
    isCoreField: true,
    isInStaffPlan: true,
  },
  homeSafetyMeasures: {
    type: 'longText',
    label: 'Locks, alarms and water safety',
    isInStaffPlan: true,
  },
  equipment: {
    type: 'group',
    label: 'Equipment and supplies',
    rowLabel: 'equipment',
    fields: {
      name: { type: 'text', label: 'Item and where it is' },
      supplierPhone: { type: 'phone', label: 'Supplier’s phone' },
      requiresPower: { type: 'boolean', label: 'Does it need electricity?' },
      reorderOn: { type: 'date', label: 'Reorder by', reminder: { type: 'refill', leadDays: 7 } },
    },
    isInStaffPlan: true,
  },
  backupCaregivers: {
    type: 'group',
    label: 'Who can come right away',
    help: 'People nearby who could cover the first few hours.',
    rowLabel: 'backup caregiver',
    fields: {
      name: { type: 'text', label: 'Name' },
      phone: { type: 'phone', label: 'Phone' },
      availability: { type: 'text', label: 'How fast they can come, and how long they can stay' },
      isRescueTrained: { type: 'boolean', label: 'Trained to give the rescue medicine?' },
    },
    isCoreField: true,
    isOnEmergencySheet: true,
    isInStaffPlan: true,
  },
  temporaryPlacement: { type: 'longText', label: 'Where they can stay tonight if needed' },
  evacuationPlan: {
    type: 'longText',
    label: 'Fire, storm or power outage',
    help: 'How to get them out, what to take and where to go.',
    isInStaffPlan: true,
  },
  animalCareInstructions: {
    type: 'longText',
    label: 'Pets or service animal',
    isInStaffPlan: true,
  },
  housingApplications: {
    type: 'group',
    label: 'Housing waiting lists',
    help: 'Some lists drop people who do not confirm each year.',
    rowLabel: 'waiting list',
    fields: {
      organizationName: { type: 'text', label: 'Place or agency' },
      phone: { type: 'phone', label: 'Phone' },
      reconfirmationDueOn: {
        type: 'date',
        label: 'Confirm our spot by',
        reminder: { type: 'recert', leadDays: 30 },
      },
    },
  },
} as const satisfies FieldDeclarations;
