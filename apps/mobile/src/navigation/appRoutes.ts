import type { NavigatorScreenParams } from '@react-navigation/native';
import type { SignInParamList } from './routes/signInRoutes';
import { AUDIT_ROUTES, type AuditParamList } from './routes/auditRoutes';
import { AUTH_ROUTES, type AuthParamList } from './routes/authRoutes';
import { DOCUMENT_ROUTES, type DocumentParamList } from './routes/documentRoutes';
import { DRILL_ROUTES, type DrillParamList } from './routes/drillRoutes';
import { EXPORT_ROUTES, type ExportParamList } from './routes/exportRoutes';
import { HANDOFF_ROUTES, type HandoffParamList } from './routes/handoffRoutes';
import { MEMBER_ROUTES, type MemberParamList } from './routes/memberRoutes';
import { NOTIFICATION_ROUTES, type NotificationParamList } from './routes/notificationRoutes';
import { RECORD_ROUTES, type RecordParamList } from './routes/recordRoutes';
import { REMINDER_ROUTES, type ReminderParamList } from './routes/reminderRoutes';
import { SETTINGS_ROUTES, type SettingsParamList } from './routes/settingsRoutes';
import { STAFF_PLAN_ROUTES, type StaffPlanParamList } from './routes/staffPlanRoutes';
import { SYNC_ROUTES, type SyncParamList } from './routes/syncRoutes';
import type { TabParamList } from './TabNavigator';

type AppParamList = AuditParamList &
  AuthParamList &
  DocumentParamList &
  DrillParamList &
  ExportParamList &
  HandoffParamList &
  MemberParamList &
  NotificationParamList &
  RecordParamList &
  ReminderParamList &
  SettingsParamList &
  StaffPlanParamList &
  SyncParamList;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` from this namespace.
  namespace ReactNavigation {
    interface RootParamList extends AppParamList, SignInParamList {
      Tabs: NavigatorScreenParams<TabParamList>;
    }
  }
}

/** The screens of a signed-in, enrolled user, besides the tabs. */
export const APP_ROUTES = {
  ...AUDIT_ROUTES,
  ...AUTH_ROUTES,
  ...DOCUMENT_ROUTES,
  ...DRILL_ROUTES,
  ...EXPORT_ROUTES,
  ...HANDOFF_ROUTES,
  ...MEMBER_ROUTES,
  ...NOTIFICATION_ROUTES,
  ...RECORD_ROUTES,
  ...REMINDER_ROUTES,
  ...SETTINGS_ROUTES,
  ...STAFF_PLAN_ROUTES,
  ...SYNC_ROUTES,
};
