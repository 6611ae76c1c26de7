export { createDevCommandServices as createTestCommandServices } from '../../../dev/fakes/commands/createDevCommandServices';
