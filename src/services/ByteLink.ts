/** An open connection that carries bytes unchanged in both directions. */
export interface ByteLink {
  /** Resolves when the system has taken the bytes. */
  write(bytes: Uint8Array): Promise<void>;
  close(): void;
}

export interface LinkListener {
  onData(bytes: Uint8Array): void;
  /** The link has ended, for any reason. It can follow `close`. */
  onClose(): void;
}
