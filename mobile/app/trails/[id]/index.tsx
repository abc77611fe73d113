export { TrailDetailScreen as default } from '../../../components/trails/TrailDetailScreen';
