export async function startRemoteControl(_dependencies: object) {
  return {};
}
