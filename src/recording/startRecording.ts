export async function startRecording(_dependencies: object) {
  return {};
}
