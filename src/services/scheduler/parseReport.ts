import type { RingReport, SystemAlarm } from './AlarmScheduler';

// Swift's encoder and Gson both leave out a key whose value is null.
const withNulls = (alarm: SystemAlarm): SystemAlarm => ({
  ...alarm,
  date: alarm.date ?? null,
  skipDate: alarm.skipDate ?? null,
  smartWakeMinutes: alarm.smartWakeMinutes ?? null,
});

export function parseReport(json: string): RingReport {
  const report: RingReport = JSON.parse(json);
  return { ...report, armed: report.armed.map((armed) => ({ ...armed, alarm: withNulls(armed.alarm) })) };
}
