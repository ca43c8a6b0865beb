/** MessagePack messages between the preview and the server that holds its files and databases. */
export interface StorageRequest {
  requestId: number;
  method: string;
  parameters: unknown[];
}

export interface StorageReply {
  requestId: number;
  result?: unknown;
  errorMessage?: string;
}
