export { HikeSummaryScreen as default } from '../../components/hikes/HikeSummaryScreen';
