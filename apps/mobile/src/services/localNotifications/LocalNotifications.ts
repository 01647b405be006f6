/* eslint-disable -- PLACEHOLDER */
export interface LocalNotifications {}
