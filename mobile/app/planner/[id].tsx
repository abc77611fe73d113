export { EditRouteScreen as default } from '../../components/planner/PlannerScreens';
