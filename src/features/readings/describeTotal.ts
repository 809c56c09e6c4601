import { formatCount } from '@/domain/formatCount';

/** The toast message after a reading that brought its book to `total`. */
export function describeTotal(total: number): string {
  return total === 1 ? 'First reading logged' : `That makes ${formatCount(total, 'time')}`;
}
