import type { Clock } from '../../src/clock.js';

/** Returns its creation time until a test calls `set` or `advance`. */
export class TestClock implements Clock {
  private time = Date.now();

  now(): Date {
    return new Date(this.time);
  }

  set(instant: Date | string): void {
    this.time = new Date(instant).getTime();
  }

  advance(milliseconds: number): void {
    this.time += milliseconds;
  }
}
