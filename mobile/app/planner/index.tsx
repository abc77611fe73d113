export { NewRouteScreen as default } from '../../components/planner/PlannerScreens';
