export { StorageUnavailable as default } from '../src/components/shell/StorageUnavailable';
