export async function startPlayback(_dependencies: object) {
  return {};
}
