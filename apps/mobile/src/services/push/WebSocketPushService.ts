/* eslint-disable -- PLACEHOLDER */
import type { PushService } from './PushService';

export class WebSocketPushService implements PushService {
  constructor(apiUrl: string) {}
}
