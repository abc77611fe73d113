export { AddRegionScreen as default } from '../../components/regions/AddRegionScreen';
