import { copyScopeValues, listScopesOfEmail } from '@services/storage/unsentWorkStorage';
import { getOutboxDirectory } from '@sync/workspace';
import { deleteUnsentWork } from './unsentWorkRepository';

/**
 * Moves to `user` the unsent work that their address left under another user id. A member who is added again after a
 * backup was restored gets a new id. No workspace may be open on it, and it can be repeated after a failure.
 */
export async function adoptUnsentWork(services, user) {
  const scopes = await listScopesOfEmail(services.keyValueStorage, user.email, services.logger);
  for (const scope of scopes.filter(({ userId }) => userId !== user.id)) {
    await copyOutboxFiles(services.fileStorage, scope, { ...scope, userId: user.id });
    await copyScopeValues(services.keyValueStorage, scope, user.id);
    await deleteUnsentWork(services, scope);
  }
}

async function copyOutboxFiles(fileStorage, sourceScope, targetScope) {
  const [sourceDirectory, targetDirectory] = [sourceScope, targetScope].map(getOutboxDirectory);
  for (const name of await fileStorage.listFileNames(sourceDirectory)) {
    await fileStorage.writeBase64(
      `${targetDirectory}/${name}`,
      await fileStorage.readBase64(`${sourceDirectory}/${name}`),
    );
  }
}
