/* eslint-disable -- PLACEHOLDER */
import type { LocalNotifications } from './LocalNotifications';

export const nativeLocalNotifications = {} as LocalNotifications;
