import { openTestPhone } from '../../dev/testing/openTestPhone';
import { TECHNICIAN } from '../../dev/testing/recordFactories';
import { getCurrentMember, updateDisplayName } from './memberRepository';

it('shows a new display name as pending while offline', async () => {
  const { workspace } = await openTestPhone({ isOnline: false });

  await updateDisplayName(workspace, 'Samuel Okoro');

  expect(await getCurrentMember(workspace)).toMatchObject({ displayName: 'Samuel Okoro', syncState: 'pending' });
});

it('queues nothing for an unchanged display name', async () => {
  const { workspace } = await openTestPhone({ isOnline: false });

  await updateDisplayName(workspace, TECHNICIAN.displayName);

  expect(workspace.queue.listOperations()).toEqual([]);
});
