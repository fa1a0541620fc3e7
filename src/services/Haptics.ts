export interface Haptics {
  playConfirmation: () => void;
  playSelection: () => void;
}
