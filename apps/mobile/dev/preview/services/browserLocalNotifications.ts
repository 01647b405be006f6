/* eslint-disable -- PLACEHOLDER */
import type { LocalNotifications } from '@/services/localNotifications/LocalNotifications';

export const browserLocalNotifications = {} as LocalNotifications;
