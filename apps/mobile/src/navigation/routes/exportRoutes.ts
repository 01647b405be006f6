import type { RouteTable } from '../RouteTable';

export type ExportParamList = {
  EmergencySheet: { recordId: string };
  LetterOfIntent: { recordId: string };
  StartHere: { recordId: string };
  EssentialsReview: { recordId: string };
};

// PLACEHOLDER
export const EXPORT_ROUTES: RouteTable<ExportParamList> = {};
