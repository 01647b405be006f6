import type { RecordScope } from './scopes';

/** The sentence that introduces each part of a record to the person filling it in. */
export const SCOPE_HELP: Record<RecordScope, string> = {
  identity: 'What a stranger needs to know first.',
  allergies: 'Medicines, foods and anything else they react to.',
  medications: 'Everything they take, including rescue and as-needed medicine.',
  protocols: 'What to do in a seizure or another emergency, step by step.',
  safety: 'The dangers that someone new would not expect.',
  contacts: 'Who to call, and in what order.',
  coverage: 'Copy the details from each card. Member numbers get an extra lock.',
  routines: 'How a usual day goes, so it can stay the same when you are not there.',
  communication: 'How to understand them, and how to be understood.',
  behavior: 'What a good day looks like, what upsets them and what helps.',
  diet: 'How they eat and drink safely.',
  education: 'Their school, their plan and the dates that matter.',
  dayProgram: 'Where they spend the day, and how they get there and back.',
  benefits: 'The help they receive, and what keeps it coming.',
  guardianship: 'Who can decide what today, and who is next in line.',
  trust: 'Where money for their care is held, and whom to ask about it.',
  living: 'Where they live, and who can step in tonight.',
  future: 'What you would tell the person who takes over, in your own words.',
};
