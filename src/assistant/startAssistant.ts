export async function startAssistant(_dependencies: object) {
  return {};
}
