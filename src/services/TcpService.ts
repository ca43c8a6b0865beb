export interface TcpService {}
