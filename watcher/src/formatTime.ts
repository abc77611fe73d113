const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' } as const;
const DAY_OPTIONS = { month: 'short', day: 'numeric' } as const;

/** `3:42 PM` in the watcher's time zone, or `Jul 16, 3:42 PM` on another day. */
export function formatTime(time: string, nowMs: number): string {
  const date = new Date(time);
  const isToday = date.toDateString() === new Date(nowMs).toDateString();
  const clockTime = date.toLocaleTimeString('en-US', TIME_OPTIONS).replace(/\s/, '\u00A0');
  return isToday ? clockTime : `${date.toLocaleDateString('en-US', DAY_OPTIONS)}, ${clockTime}`;
}
