export { ClipDetailScreen as default } from '../../src/screens/clipDetail/ClipDetailScreen';
