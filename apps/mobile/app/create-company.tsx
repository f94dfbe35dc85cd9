export { WebSignUpScreen as default } from '../src/features/auth/screen/WebSignUpScreen';
