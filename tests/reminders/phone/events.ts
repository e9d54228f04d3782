type Listener = (payload: unknown) => void;

/** The event side of an Expo native module. */
export function createEvents(name: string) {
  const listeners = new Set<{event: string; listener: Listener}>();
  return {
    __expo_module_name__: name,
    addListener(event: string, listener: Listener) {
      const entry = {event, listener};
      listeners.add(entry);
      return {remove: () => listeners.delete(entry)};
    },
    emit(event: string, payload: unknown) {
      for (const entry of [...listeners]) {
        if (entry.event === event) entry.listener(payload);
      }
    },
    forgetListeners: () => listeners.clear(),
  };
}

export const tapEvents = createEvents('ExpoNotificationsEmitter');
export const handlerEvents = createEvents('ExpoNotificationsHandlerModule');
