/** A socket that never connects. Tests call its handlers to play the server. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  sentMessages: string[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: (() => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  send(message: string): void {
    this.sentMessages.push(message);
  }

  close(): void {
    this.isClosed = true;
  }
}
