import type { ErrorMessages } from '../common/errorTypes';

export const DRILL_ERROR_MESSAGES = {
  drill_successor_required: 'Choose a successor who has accepted their invitation.',
  drill_already_waiting: 'A drill is already waiting for this successor.',
  drill_closed: 'The time for this drill is up. The record’s owner can start a new one.',
} satisfies ErrorMessages;
