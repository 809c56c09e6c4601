import type { SortMode } from '@/domain/records';

export const SORT_MODE_LABELS: Record<SortMode, string> = {
  custom: 'Custom order',
  count: 'Most read',
  added: 'Date added',
  lastRead: 'Last read',
  title: 'Title',
};
