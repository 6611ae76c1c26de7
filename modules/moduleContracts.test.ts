import { readModuleContracts } from '../test/helpers/readModuleContracts';

// No compiler here sees both sides of a module, so a misspelled name would fail only on a phone.
describe.each(readModuleContracts())('$directoryName on $platform', (module) => {
  test('defines the name, functions and events that index.ts declares', () => {
    expect(module.nativeContract).toEqual(module.declaredContract);
  });

  test('sends exactly the events that it defines', () => {
    expect(module.sentEventNames).toEqual(module.nativeContract.eventNames);
  });
});
