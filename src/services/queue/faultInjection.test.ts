import { createSeededRandom } from '../../../dev/pages/random';
import { QueuePhone } from '../../../test/app/queuePhone';
import { buildTake, flushPromises, submitDrafts } from '../../../test/app/queueSteps';
import { buildReadAloudTask, buildStudent, NOW } from '../../../test/builders';
import { SECOND_MS } from '../../domain/durations';

const SUBMISSION_COUNT = 200;
const REQUEST_FAILURE_RATE = 0.2;
const DISK_FAILURE_RATE = 0.02;
const KILL_RATE = 0.02;

it.each([1, 2, 3])(
  'stores each of 200 submissions exactly once under random faults (seed %i)',
  async (seed) => {
    jest.useFakeTimers({ now: NOW });
    const random = createSeededRandom(seed);
    const phone = new QueuePhone();
    const faultCounts = { fail: 0, kill: 0 };
    const expectedContents: string[] = [];
    let app = phone.launchApp();

    const getRandomFault: QueuePhone['getFault'] = (operation) => {
      const sample = random();
      if (sample >= KILL_RATE + (operation === 'disk' ? DISK_FAILURE_RATE : REQUEST_FAILURE_RATE))
        return null;
      const fault = sample < KILL_RATE ? 'kill' : 'fail';
      faultCounts[fault]++;
      return fault;
    };

    for (let index = 0; index < SUBMISSION_COUNT; index++) {
      const assignment = {
        task: buildReadAloudTask({ id: `task-${Math.floor(index / 2)}` }),
        student: buildStudent(`twin-${index % 2}`),
      };
      const photoUris = random() < 0.3 ? [`${index}-a.jpg`, `${index}-b.jpg`, `${index}-c.jpg`] : null;
      phone.getFault = () => null;
      if (photoUris) await Promise.all(photoUris.map((uri) => app.addPhoto(assignment, uri)));
      else await app.saveTake(assignment, buildTake(`${index}.m4a`));
      expectedContents.push(photoUris?.join() ?? `${index}.m4a`);

      const previousKillCount = faultCounts.kill;
      phone.getFault = getRandomFault;
      phone.setOnline(random() < 0.7);
      // A double tap on Submit. It is not awaited, because a killed process never settles its promises.
      void Promise.allSettled([submitDrafts(app), submitDrafts(app)]);
      await jest.advanceTimersByTimeAsync(Math.floor(random() * 5 * SECOND_MS));
      if (faultCounts.kill > previousKillCount) {
        phone.getFault = () => null;
        phone.setOnline(false);
        app = phone.launchApp();
      }
    }

    phone.getFault = () => null;
    phone.setOnline(true);
    await submitDrafts(app);
    await flushPromises();

    expect(Math.min(faultCounts.fail, faultCounts.kill)).toBeGreaterThan(30);
    expect(phone.server.submissions.map(({ contents }) => contents.join()).sort()).toEqual(
      expectedContents.sort(),
    );
    expect([...phone.storage, ...phone.files]).toEqual([]);
  },
);
