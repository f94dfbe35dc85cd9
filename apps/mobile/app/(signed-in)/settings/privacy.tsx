export { PrivacyScreen as default } from '../../../src/features/privacy/screen/PrivacyScreen';
