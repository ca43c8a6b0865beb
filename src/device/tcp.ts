import type {TcpService} from '@/services/TcpService';

export function createTcpService(): TcpService {
  return {};
}
