export { ChoosePasswordScreen as default } from '../src/features/account/screen/ChoosePasswordScreen';
