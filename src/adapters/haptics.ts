export interface Haptics {
  playSoftImpact(): void;
  playSelection(): void;
}
