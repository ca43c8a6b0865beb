import type {ByteLink, LinkListener} from './ByteLink';

export interface TcpAddress {
  host: string;
  port: number;
}

export interface TcpService {
  /** Rejects when the connection is refused or times out. */
  connect(address: TcpAddress, listener: LinkListener): Promise<ByteLink>;
}
