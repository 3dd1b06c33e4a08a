import { runInThisContext } from 'node:vm';
import { resetPhone } from './phoneSettings';
import { reportedBugs } from './world';

// As under Hermes after a journey, `Date` is in a zone that the phone has left. Jest hands tests a
// copy of `process`, and only the real one changes what `Date` does.
runInThisContext('process').env.TZ = 'Pacific/Chatham';

afterEach(() => {
  resetPhone();
  expect(reportedBugs.splice(0)).toEqual([]);
});
