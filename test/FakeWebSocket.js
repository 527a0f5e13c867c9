/** Replaces the global `WebSocket`. A test plays the server through `FakeWebSocket.latest`. */
export class FakeWebSocket {
  static instances = [];

  static get latest() {
    return FakeWebSocket.instances.at(-1);
  }

  static install() {
    FakeWebSocket.instances = [];
    globalThis.WebSocket = FakeWebSocket;
  }

  constructor(url) {
    this.url = url;
    this.sentEvents = [];
    this.isClosed = false;
    FakeWebSocket.instances.push(this);
  }

  send(frame) {
    this.sentEvents.push(JSON.parse(frame));
  }

  close() {
    this.isClosed = true;
  }

  /** Opens even after `close()`, as Android does. */
  completeHandshake() {
    this.isClosed = false;
    this.onopen?.();
  }

  receiveEvent(event) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  receiveHeartbeat(overrides) {
    this.receiveEvent({
      type: 'heartbeat',
      thread: null,
      inbox_version: null,
      latest_notification_id: null,
      ...overrides,
    });
  }

  receiveClose(code = 1006) {
    this.onclose?.({ code });
  }
}
