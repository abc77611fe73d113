export { MapScreen as default } from '../../components/explore/MapScreen';
