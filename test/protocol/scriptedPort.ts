import { EMPTY_TAIL, encodeFrame, FrameDecoder } from '@/protocol/frame';
import { SerialTransport } from '@/protocol/SerialTransport';

/** Connects a transport to a port that records requests and sends only what a test tells it to. */
export async function connectScriptedPort() {
  const decoder = new FrameDecoder();
  const requests = [];
  const port = {
    write: jest.fn(async bytes => void requests.push(...decoder.decodeChunk(bytes))),
    close: jest.fn(async () => {}),
  };
  const openPort = jest.fn(async () => port);
  const transport = new SerialTransport(
    { requestPermission: async () => true, openPort },
    'device',
  );
  await transport.connect();
  const [, listener] = openPort.mock.lastCall;

  function sendFrame(requestId, body, type = 'response') {
    listener.onData(encodeFrame({ type, requestId, body, tail: EMPTY_TAIL }));
  }
  return { transport, port, listener, requests, sendFrame };
}
