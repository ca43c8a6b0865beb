export interface KeepAwakeService {
  setScreenAwake(isAwake: boolean): void;
}
