import type { Clock } from '../../src/clock.js';

/** Stands still at its creation time until a test moves it. */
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
