import type {TcpService} from '@/services/TcpService';
import type {Simulator} from '../standIns/Simulator';

export function createBrowserTcp(_simulator: Simulator): TcpService {
  return {};
}
