export interface ClockLayoutProps {
  onLock: () => void;
  onAdjust: () => void;
  onChangePoint: () => void;
}
