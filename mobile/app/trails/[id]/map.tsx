export { TrailMapScreen as default } from '../../../components/trails/TrailMapScreen';
