export { buildRelease as default } from './serverProcess';
