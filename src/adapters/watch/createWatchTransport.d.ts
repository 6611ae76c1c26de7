export { createWatchTransport } from './createWatchTransport.ios';
