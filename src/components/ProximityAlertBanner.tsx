export function ProximityAlertBanner() {
  return null;
}
