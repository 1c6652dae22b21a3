import { type Learner, openLearner } from '@/stores/learner';

import { createFakeServices } from './fake-services';
import { createSession } from './state-factories';

/** Opens a learner as a launch does, and syncs once. Reuse `services` to restart on the same phone. */
export async function openTestLearner(
  services = createFakeServices(null),
  name = 'learner',
): Promise<Learner> {
  const learner = await openLearner(services, createSession(name), () => undefined);
  await learner.progress.sync();
  return learner;
}
