export { ActivityLogScreen as default } from '../../../src/features/privacy/screen/ActivityLogScreen';
