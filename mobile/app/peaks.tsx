export { PeaksScreen as default } from '../components/peaks/PeaksScreen';
