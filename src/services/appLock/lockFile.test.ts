import { NEW_ALARM } from '@/domain/alarms/alarm';
import { bedtimeLocks } from '@/domain/pro/bedtimeLock';

import frozen from '../../../modules/app-lock/tests/fixtures/bedtime-lock.v1.json';
import { lockFile } from './lockFile';

it('writes the format that the native cores are frozen to', () => {
  const situation = {
    alarms: [{ ...NEW_ALARM, id: 'a', repeatDays: [1], bedtimeLockAt: '22:30' }],
    mornings: [{ id: 'm', alarmId: 'a', date: '2027-01-11', setTime: '07:00', outcome: 'pending' }],
    deadlines: { m: Date.parse('2027-01-11T12:30Z') },
    now: Date.parse('2027-01-11T12:05Z'),
    offsetAt: () => -300,
  };
  expect(JSON.parse(lockFile(bedtimeLocks(situation, frozen.appSelectionToken)))).toEqual(frozen);
});

it('keeps no trace of the selection once every lock is lifted', () => {
  expect(JSON.parse(lockFile([]))).toEqual({ version: 1, appSelectionToken: '', locks: [] });
});
