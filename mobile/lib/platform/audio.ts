export interface AudioService {
  /** Loops the alarm sound and vibrates until `stopAlarm`, in silent mode too. */
  startAlarm(): Promise<void>;
  stopAlarm(): void;
}
