/* eslint-disable -- PLACEHOLDER */
export class FakeLocalNotifications {}
