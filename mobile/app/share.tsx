export { LiveShareScreen as default } from '../components/share/LiveShareScreen';
