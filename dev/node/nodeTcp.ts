import type {TcpService} from '@/services/TcpService';

export function createNodeTcp(): TcpService {
  return {};
}
