import {
  MAX_VIEWS_PER_REPORT,
  VIEW_DURATION_MS,
  type RecordView,
} from '@kinrelay/shared/sync/syncSchemas';
import { sendViewReport } from '@/services/api/endpoints/sync';
import { createId } from '@/services/createId';
import { getServices } from '@/services/Services';
import { createSerialRunner } from './createSerialRunner';
import { createPersistedUserStore } from './createStores';

interface RecordViewState {
  unreportedViews: RecordView[];
  lastViewMsByRecordId: Record<string, number>;
}

const useRecordViewStore = createPersistedUserStore<RecordViewState>('recordViews', {
  unreportedViews: [],
  lastViewMsByRecordId: {},
});

/** Never rejects: the views stay on disk until a later sync reports them. */
export const sendUnreportedViews = createSerialRunner(async () => {
  const views = useRecordViewStore.getState().unreportedViews.slice(0, MAX_VIEWS_PER_REPORT);
  if (views.length === 0) {
    return;
  }
  const [{ status }] = await Promise.allSettled([sendViewReport(views)]);
  if (status === 'fulfilled') {
    useRecordViewStore.setState(({ unreportedViews }) => ({
      unreportedViews: unreportedViews.filter((view) => !views.includes(view)),
    }));
  }
});

export function enqueueRecordView(recordId: string): void {
  const now = getServices().clock.now();
  const { unreportedViews, lastViewMsByRecordId } = useRecordViewStore.getState();
  // The absolute difference, so that setting the clock back does not stop the reports.
  if (Math.abs(now.getTime() - (lastViewMsByRecordId[recordId] ?? 0)) < VIEW_DURATION_MS) {
    return;
  }
  useRecordViewStore.setState({
    unreportedViews: [
      ...unreportedViews,
      { id: createId(), recordId, viewedAt: now.toISOString() },
    ],
    lastViewMsByRecordId: { ...lastViewMsByRecordId, [recordId]: now.getTime() },
  });
  void sendUnreportedViews();
}
