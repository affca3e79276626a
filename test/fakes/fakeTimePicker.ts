import type { TimeOfDay } from '@/models/dates';

export function createFakeTimePicker() {
  let resolvePick: ((time: TimeOfDay) => void) | undefined;

  return {
    kind: 'dialog' as const,
    pickTime: () =>
      new Promise<TimeOfDay>((resolve) => {
        resolvePick = resolve;
      }),

    /** Answers the open picker with `HH:mm`. */
    selectTime(text: string) {
      if (!resolvePick) throw new Error(`No time picker is open for "${text}"`);
      const [hours = 0, minutes = 0] = text.split(':').map(Number);
      resolvePick({ hours, minutes });
    },
  };
}
