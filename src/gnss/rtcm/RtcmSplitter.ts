import {Buffer} from 'buffer';

const PREAMBLE = 0xd3;
const HEADER_BYTE_COUNT = 3;
const CRC_BYTE_COUNT = 3;
const CRC24Q_POLYNOMIAL = 0x1864cfb;

const CRC24Q_TABLE = Uint32Array.from({length: 256}, (_, byte) => {
  let crc = byte << 16;
  for (let bit = 0; bit < 8; bit++) {
    crc = crc & 0x800000 ? (crc << 1) ^ CRC24Q_POLYNOMIAL : crc << 1;
  }
  return crc;
});

/** Zero for a frame that includes its own valid CRC. */
export function computeCrc24q(bytes: Uint8Array): number {
  let crc = 0;
  for (let index = 0; index < bytes.length; index++) {
    crc = ((crc << 8) & 0xffffff) ^ CRC24Q_TABLE[(crc >> 16) ^ bytes[index]];
  }
  return crc;
}

export interface CorrectionSegment {
  bytes: Uint8Array;
  /** False for bytes between RTCM 3 frames, and for other formats such as RTCM 2 and CMR. */
  isFrame: boolean;
}

/** Cuts a correction stream at RTCM 3 frame boundaries. The segments, joined, equal the input. */
export class RtcmSplitter {
  private pendingBytes = Buffer.alloc(0);

  /** Holds back the start of an incomplete frame. */
  split(chunk: Uint8Array): CorrectionSegment[] {
    const bytes = Buffer.concat([this.pendingBytes, Buffer.from(chunk)]);
    const segments: CorrectionSegment[] = [];
    let emittedIndex = 0;
    const emitUpTo = (endIndex: number, isFrame: boolean) => {
      if (endIndex > emittedIndex) {
        segments.push({bytes: bytes.subarray(emittedIndex, endIndex), isFrame});
        emittedIndex = endIndex;
      }
    };
    let index = bytes.indexOf(PREAMBLE);
    while (index !== -1 && index + HEADER_BYTE_COUNT <= bytes.length) {
      // The length field is 6 zero bits and a 10-bit payload length.
      const payloadByteCount = bytes.readUInt16BE(index + 1);
      const hasValidHeader = payloadByteCount < 1024;
      const endIndex =
        index + HEADER_BYTE_COUNT + payloadByteCount + CRC_BYTE_COUNT;
      if (hasValidHeader && endIndex > bytes.length) {
        break;
      }
      if (
        hasValidHeader &&
        computeCrc24q(bytes.subarray(index, endIndex)) === 0
      ) {
        emitUpTo(index, false);
        emitUpTo(endIndex, true);
      }
      index = bytes.indexOf(PREAMBLE, Math.max(index + 1, emittedIndex));
    }
    emitUpTo(index === -1 ? bytes.length : index, false);
    this.pendingBytes = bytes.subarray(emittedIndex);
    return segments;
  }
}
