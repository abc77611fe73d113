export { LocationPermissionScreen as default } from '../../components/onboarding/LocationPermissionScreen';
