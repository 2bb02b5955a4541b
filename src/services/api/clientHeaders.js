/**
 * The headers of every request, from which the server's log shows the releases in use.
 * @param {import('../device/interfaces').AppInfo} appInfo
 */
export function buildClientHeaders({ platform, version }) {
  return { 'App-Platform': platform, 'App-Version': version };
}
