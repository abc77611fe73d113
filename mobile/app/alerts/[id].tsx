export { AlertScreen as default } from '../../components/alerts/AlertScreen';
