export { RouteScreen as default } from '../../components/routes/RouteScreen';
