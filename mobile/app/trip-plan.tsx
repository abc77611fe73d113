export { TripPlanScreen as default } from '../components/tripPlan/TripPlanScreen';
