export interface Haptics {
  playTick(): void;
  playSuccess(): void;
}
