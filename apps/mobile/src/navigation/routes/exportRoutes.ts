import { EmergencySheetScreen } from '@/features/exports/screens/EmergencySheetScreen';
import { EssentialsReviewScreen } from '@/features/exports/screens/EssentialsReviewScreen';
import { LetterOfIntentScreen } from '@/features/exports/screens/LetterOfIntentScreen';
import { StartHereScreen } from '@/features/exports/screens/StartHereScreen';
import type { RouteTable } from '../RouteTable';

export type ExportParamList = {
  EmergencySheet: { recordId: string };
  LetterOfIntent: { recordId: string };
  StartHere: { recordId: string };
  EssentialsReview: { recordId: string };
};

export const EXPORT_ROUTES: RouteTable<ExportParamList> = {
  EmergencySheet: { component: EmergencySheetScreen, path: 'records/:recordId/emergency-sheet' },
  LetterOfIntent: { component: LetterOfIntentScreen, path: 'records/:recordId/letter' },
  StartHere: { component: StartHereScreen, path: 'records/:recordId/start-here' },
  EssentialsReview: { component: EssentialsReviewScreen, path: 'records/:recordId/review' },
};
