import { EMPTY_TAIL, encodeFrame, FrameDecoder } from '@/protocol/frame';
import { SerialTransport } from '@/protocol/SerialTransport';
import { ToolClient } from '@/protocol/ToolClient';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { SimulatedUsb } from '@dev/simulator/SimulatedUsb';

export function attachTool(toolOptions = {}, { link = {}, hasPermission = true } = {}) {
  const tool = new SimulatedTool(toolOptions);
  const usb = new SimulatedUsb(link);
  const deviceName = usb.attachTool(tool, { hasPermission });
  return { tool, usb, deviceName };
}

/** Runs every timer, and returns the outcome of `promise`. */
export async function runUntilSettled(promise) {
  await Promise.allSettled([promise, jest.runAllTimersAsync()]);
  return promise;
}

/** Connects the real transport and client to the first device on `usb`. */
export async function openSession(usb) {
  const [device] = await usb.listDevices();
  const transport = new SerialTransport(usb, device.deviceName);
  await transport.connect();
  const client = await runUntilSettled(ToolClient.startSession(transport));
  return { transport, client };
}

export async function connectTool(toolOptions = {}, link = {}) {
  const attachment = attachTool(toolOptions, { link });
  return { ...attachment, ...(await openSession(attachment.usb)) };
}

/** Opens a port without the transport, so that a test chooses request IDs and sees each chunk. */
export async function openRawPort({ usb, deviceName }) {
  const decoder = new FrameDecoder();
  const chunks = [];
  const frames = [];
  const onClose = jest.fn();
  function onData(chunk) {
    chunks.push(chunk);
    frames.push(...decoder.decodeChunk(chunk));
  }
  const port = await usb.openPort(deviceName, { onData, onClose });

  /** Returns the reply, or undefined if none arrives. */
  async function sendRequest(requestId, body, tail = EMPTY_TAIL) {
    const frameCount = frames.length;
    await port.write(encodeFrame({ type: 'request', requestId, body, tail }));
    await jest.advanceTimersByTimeAsync(0);
    return frames.slice(frameCount).find(frame => frame.requestId === requestId);
  }
  await sendRequest(1, { command: 'hello', sessionId: 'first' });
  return { port, chunks, frames, onClose, sendRequest };
}
