export {ProjectsScreen} from './ProjectsScreen';
