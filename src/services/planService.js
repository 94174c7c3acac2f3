export function createDevicePlanService() {
  return {};
}
