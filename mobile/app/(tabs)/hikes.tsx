export { MyHikesScreen as default } from '../../components/hikes/MyHikesScreen';
