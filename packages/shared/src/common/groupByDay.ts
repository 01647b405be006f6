import moment from 'moment';
import { formatDate } from './dates';

function formatDayTitle(timestamp: string, now: Date): string {
  if (moment(timestamp).isSame(now, 'day')) {
    return 'Today';
  }
  return moment(timestamp).add(1, 'day').isSame(now, 'day') ? 'Yesterday' : formatDate(timestamp);
}

/** Groups `items` by local day, keeping their order. */
export function groupByDay<Item>(
  items: Item[],
  getTimestamp: (item: Item) => string,
  now: Date
): { title: string; data: Item[] }[] {
  const itemsByTitle = new Map<string, Item[]>();
  for (const item of items) {
    const title = formatDayTitle(getTimestamp(item), now);
    const dayItems = itemsByTitle.get(title) ?? [];
    dayItems.push(item);
    itemsByTitle.set(title, dayItems);
  }
  return [...itemsByTitle].map(([title, data]) => ({ title, data }));
}
