import { describeAccountContract } from './accountContract';
import { describeCatalogContract } from './catalogContract';
import { startInMemoryTarget, startServerTarget } from './contractTargets';
import { describeNotificationContract } from './notificationContract';
import { describeProtocolContract } from './protocolContract';
import { describeRuleContract } from './ruleContract';
import { describeSiteContract } from './siteContract';

describe.each([
  ['the server', startServerTarget],
  ['the in-memory backend', startInMemoryTarget],
])('%s', (_, startTarget) => {
  const target = {};

  beforeAll(async () => {
    Object.assign(target, await startTarget());
  });
  afterAll(() => target.stop());

  describeAccountContract(target);
  describeProtocolContract(target);
  describeRuleContract(target);
  describeSiteContract(target);
  describeCatalogContract(target);
  describeNotificationContract(target);
});
