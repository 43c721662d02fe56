export { PasscodeScreen as default } from '../../../components/settings/PasscodeScreen';
