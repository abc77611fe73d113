export interface BatteryStatus {
  /** From 0 to 1. */
  level: number;
  isCharging: boolean;
}

export interface BatteryService {
  /** Null where the phone does not report its battery. */
  getStatus(): Promise<BatteryStatus | null>;
}
