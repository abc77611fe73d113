export { OnboardingLayout as default } from '../../components/onboarding/OnboardingLayout';
