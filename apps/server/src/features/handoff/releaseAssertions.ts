import { ConflictError } from '../../http/errors';
import type { Successor } from './getSuccessor';

export function assertReleased({ memberId, isReleased }: Successor): void {
  if (!isReleased) {
    throw new ConflictError('successor_not_released', `memberId ${memberId} is not released`);
  }
}

export function assertNotReleased({ memberId, isReleased }: Successor): void {
  if (isReleased) {
    throw new ConflictError('successor_already_released', `memberId ${memberId} is released`);
  }
}
