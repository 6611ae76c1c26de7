export { RewindScreen as default } from '../src/screens/rewind/RewindScreen';
