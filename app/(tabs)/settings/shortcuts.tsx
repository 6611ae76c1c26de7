export { ShortcutsScreen as default } from '../../../src/screens/shortcuts/ShortcutsScreen';
