import { linkTarget } from './links';

test.each([
  ['daywon://alarms', 'alarms'],
  ['daywon://new', 'new'],
  ['daywon://mission', 'mission'],
  ['daywon://mission?result=won', 'alarms'],
  ['daywon://stop', 'alarms'],
  ['', 'alarms'],
])('“%s” opens %s', (url, target) => expect(linkTarget(url)).toBe(target));
