import type { StaffPlanFields } from '../src/staffPlans/staffPlanSchemas';
import { addRowIds } from './demoValues';

export const DEMO_STAFF_PLAN: StaffPlanFields = {
  title: 'Friday evening respite',
  schedule: 'Fridays, 3:30 PM to 10 PM',
  tasks: addRowIds([
    {
      time: '3:30 PM',
      description: 'Meet the van',
      assistanceLevel: 'supervision',
      instructions: 'Check that the red pouch and the tablet came home.',
    },
    {
      time: '4:00 PM',
      description: 'Walk to watch the trains',
      assistanceLevel: 'supervision',
      instructions: 'Bring the backpack. Three trains, then home.',
    },
    {
      time: '6:00 PM',
      description: 'Dinner',
      assistanceLevel: 'supervision',
      instructions: 'Cut it small, serve half at a time and sit with him.',
    },
    {
      time: '8:00 PM',
      description: 'Evening medication',
      assistanceLevel: 'full',
      instructions: 'Follow the medication list in this plan.',
    },
    {
      time: '8:30 PM',
      description: 'Shower and bed',
      assistanceLevel: 'partial',
      instructions: 'Turn on the seizure monitor before you leave the room.',
    },
  ]),
  restrictions: 'Do not drive him anywhere, take him swimming or leave him with anyone else.',
};
