export { FitnessPermissionsScreen as default } from '../../components/onboarding/FitnessPermissionsScreen';
