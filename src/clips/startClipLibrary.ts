export async function startClipLibrary(_dependencies: object) {
  return {};
}
