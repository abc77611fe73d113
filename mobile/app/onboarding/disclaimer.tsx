export { DisclaimerScreen as default } from '../../components/onboarding/DisclaimerScreen';
