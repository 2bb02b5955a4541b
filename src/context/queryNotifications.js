let pendingCallbacks = [];

/**
 * A scheduler for React Query's `notifyManager`. The first timer delivers every pending result, so one change causes one
 * render. With the default scheduler each query causes its own, and the frames between them show a partial update.
 */
export function scheduleNotification(callback) {
  pendingCallbacks.push(callback);
  setTimeout(runPendingCallbacks, 0);
}

function runPendingCallbacks() {
  const callbacks = pendingCallbacks;
  pendingCallbacks = [];
  callbacks.forEach((callback) => callback());
}
