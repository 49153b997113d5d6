import fc from 'fast-check';

import { describeMission, DIFFICULTIES, MISSION_TYPES } from '../missions/missions';
import { fromAlertWords, toAlertWords } from './alertWords';

const missions = fc
  .record({ missionType: fc.constantFrom(...MISSION_TYPES), difficulty: fc.constantFrom(...DIFFICULTIES) })
  .map(describeMission);

test('an alert gives back the label and the mission that it was made from', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), missions, (label, mission) => {
      expect(fromAlertWords(toAlertWords({ label, mission }))).toEqual({ label, mission });
    }),
    {
      seed: 3,
      examples: [
        ['', '20 push-ups'],
        ['Run to stop the ring', '5 problems'],
      ],
    },
  );
});
