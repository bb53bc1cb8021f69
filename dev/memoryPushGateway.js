/** A PushGateway that keeps its token in memory. `fire` delivers a notification by hand. */
export function createMemoryPushGateway(isRefusing = () => false) {
  const handlers = new Set();
  let token = null;
  return {
    async register() {
      token = isRefusing() ? null : (token ?? `local-${Math.random().toString(36).slice(2)}`);
      return token;
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async unregister() {
      token = null;
    },
    fire(notification) {
      if (token) handlers.forEach((handler) => handler(notification));
    },
  };
}
