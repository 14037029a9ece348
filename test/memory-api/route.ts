/** `handle` receives the session's scope and the parsed request. */
export function defineUserRoute(endpoint, handle) {
  return { endpoint, handle, isPublic: false };
}

/** `handle` receives the store and the parsed request. */
export function definePublicRoute(endpoint, handle) {
  return { endpoint, handle, isPublic: true };
}
