/** The keychain. Its values stay on this device and are in no backup. */
export interface SecretService {
  read(key: string): Promise<string | null>;
  write(key: string, secret: string): Promise<void>;
  remove(key: string): Promise<void>;
}
