export function createCommands(_dependencies: object) {
  return {};
}
