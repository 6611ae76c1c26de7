export async function startTranscription(_dependencies: object) {
  return {};
}
