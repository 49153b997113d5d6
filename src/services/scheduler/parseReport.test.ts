import { sampleAlarm } from '../../../dev/ring/sampleAlarm';
import { parseReport } from './parseReport';

test.each([sampleAlarm(), sampleAlarm({ date: '2027-01-11', smartWakeMinutes: 30 })])(
  'an alarm comes back exactly as it was scheduled, though native code drops its nulls',
  (alarm) => {
    const json = JSON.stringify({ armed: [{ systemAlarmId: 'a', alarm }] }, (_, value) => value ?? undefined);
    expect(parseReport(json).armed[0].alarm).toStrictEqual(alarm);
  },
);
