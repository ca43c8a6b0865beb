export function createGnssSimulator() {
  return {};
}
