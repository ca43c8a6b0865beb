import {computeCrc24q} from '@/gnss/rtcm/RtcmSplitter';

/** A valid RTCM 3 frame whose payload is filler after the message type. */
export function createRtcmFrame(
  messageType: number,
  payloadByteCount: number,
): Buffer {
  const frame = Buffer.from(
    Array.from({length: payloadByteCount + 6}, (_, index) => index * 37),
  );
  const crcOffset = payloadByteCount + 3;
  frame.writeUInt8(0xd3);
  frame.writeUInt16BE(payloadByteCount, 1);
  frame.writeUInt16BE(messageType << 4, 3);
  frame.writeUIntBE(computeCrc24q(frame.subarray(0, crcOffset)), crcOffset, 3);
  return frame;
}
