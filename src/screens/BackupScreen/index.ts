export {BackupScreen} from './BackupScreen';
