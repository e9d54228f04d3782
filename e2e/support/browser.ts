export type Shown = {at: string; title: string; body?: string};
export type Outbox = {shown: Shown[]; opened: string[]};

/**
 * Runs in the page. Notifications and links to other apps go to an outbox that
 * survives a reload. `answer` is what the resident says to the permission prompt.
 */
export function standInForSystem(answer: NotificationPermission): void {
  function record(key: keyof Outbox, item: unknown): void {
    const items = JSON.parse(sessionStorage.getItem(key) ?? '[]');
    sessionStorage.setItem(key, JSON.stringify([...items, item]));
  }

  function StandIn(title: string, {body}: NotificationOptions = {}) {
    const now = new Date();
    const day = now.toDateString().slice(0, 10);
    record('shown', {
      at: `${day} ${now.toTimeString().slice(0, 5)}`,
      title,
      body,
    });
    return {close() {}};
  }
  Object.defineProperties(StandIn, {
    permission: {get: () => sessionStorage.getItem('permission') ?? 'default'},
    requestPermission: {
      async value() {
        sessionStorage.setItem('permission', answer);
        return answer;
      },
    },
  });
  Object.assign(window, {
    Notification: StandIn,
    open: (url: string) => record('opened', url),
  });

  navigation.addEventListener('navigate', event => {
    if (!event.destination.url.startsWith('tel:')) return;
    event.preventDefault();
    record('opened', event.destination.url);
  });
}
