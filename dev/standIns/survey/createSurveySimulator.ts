export function createSurveySimulator() {
  return {};
}
