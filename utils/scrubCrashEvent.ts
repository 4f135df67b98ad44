// Removes from a crash report everything about the collector but their id.

interface CrashEvent {
  user?: { id?: string | number };
  breadcrumbs?: unknown;
  request?: unknown;
  /** Holds the whole of a thrown value that is not an Error, such as a failed request's body. */
  extra?: unknown;
}

export function scrubCrashEvent<Event extends CrashEvent>(event: Event): Event {
  return {
    ...event,
    user: event.user && { id: event.user.id },
    breadcrumbs: undefined,
    request: undefined,
    extra: undefined,
  };
}
