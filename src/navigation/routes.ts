import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

import {AboutScreen} from '@/screens/AboutScreen';
import type {AddServerScreenParams} from '@/screens/AddServerScreen';
import {AddServerScreen} from '@/screens/AddServerScreen';
import type {AlertsScreenParams} from '@/screens/AlertsScreen';
import {AlertsScreen} from '@/screens/AlertsScreen';
import type {AttributeTableScreenParams} from '@/screens/AttributeTableScreen';
import {AttributeTableScreen} from '@/screens/AttributeTableScreen';
import {BackupScreen} from '@/screens/BackupScreen';
import type {BaseMapEditorScreenParams} from '@/screens/BaseMapEditorScreen';
import {BaseMapEditorScreen} from '@/screens/BaseMapEditorScreen';
import type {CameraScreenParams} from '@/screens/CameraScreen';
import {CameraScreen} from '@/screens/CameraScreen';
import type {CompassScreenParams} from '@/screens/CompassScreen';
import {CompassScreen} from '@/screens/CompassScreen';
import type {CoordinateSystemScreenParams} from '@/screens/CoordinateSystemScreen';
import {CoordinateSystemScreen} from '@/screens/CoordinateSystemScreen';
import type {ExportScreenParams} from '@/screens/ExportScreen';
import {ExportScreen} from '@/screens/ExportScreen';
import type {FeatureEditorScreenParams} from '@/screens/FeatureEditorScreen';
import {FeatureEditorScreen} from '@/screens/FeatureEditorScreen';
import type {FoldersScreenParams} from '@/screens/FoldersScreen';
import {FoldersScreen} from '@/screens/FoldersScreen';
import type {GnssScreenParams} from '@/screens/GnssScreen';
import {GnssScreen} from '@/screens/GnssScreen';
import type {ImportScreenParams} from '@/screens/ImportScreen';
import {ImportScreen} from '@/screens/ImportScreen';
import type {LayerStyleScreenParams} from '@/screens/LayerStyleScreen';
import {LayerStyleScreen} from '@/screens/LayerStyleScreen';
import type {LayersScreenParams} from '@/screens/LayersScreen';
import {LayersScreen} from '@/screens/LayersScreen';
import type {MapScreenParams} from '@/screens/MapScreen';
import {MapScreen} from '@/screens/MapScreen';
import type {NewDownloadScreenParams} from '@/screens/NewDownloadScreen';
import {NewDownloadScreen} from '@/screens/NewDownloadScreen';
import type {NtripProfileScreenParams} from '@/screens/NtripProfileScreen';
import {NtripProfileScreen} from '@/screens/NtripProfileScreen';
import type {OfflineDownloadsScreenParams} from '@/screens/OfflineDownloadsScreen';
import {OfflineDownloadsScreen} from '@/screens/OfflineDownloadsScreen';
import type {OffsetScreenParams} from '@/screens/OffsetScreen';
import {OffsetScreen} from '@/screens/OffsetScreen';
import type {OpenArchiveScreenParams} from '@/screens/OpenArchiveScreen';
import {OpenArchiveScreen} from '@/screens/OpenArchiveScreen';
import type {PhotoAnnotateScreenParams} from '@/screens/PhotoAnnotateScreen';
import {PhotoAnnotateScreen} from '@/screens/PhotoAnnotateScreen';
import type {PhotoViewerScreenParams} from '@/screens/PhotoViewerScreen';
import {PhotoViewerScreen} from '@/screens/PhotoViewerScreen';
import {ProjectsScreen} from '@/screens/ProjectsScreen';
import type {RecentlyDeletedScreenParams} from '@/screens/RecentlyDeletedScreen';
import {RecentlyDeletedScreen} from '@/screens/RecentlyDeletedScreen';
import type {SchemaEditorScreenParams} from '@/screens/SchemaEditorScreen';
import {SchemaEditorScreen} from '@/screens/SchemaEditorScreen';
import type {SettingsScreenParams} from '@/screens/SettingsScreen';
import {SettingsScreen} from '@/screens/SettingsScreen';
import type {StakeoutListScreenParams} from '@/screens/StakeoutListScreen';
import {StakeoutListScreen} from '@/screens/StakeoutListScreen';
import type {StakeoutScreenParams} from '@/screens/StakeoutScreen';
import {StakeoutScreen} from '@/screens/StakeoutScreen';
import {StorageScreen} from '@/screens/StorageScreen';
import type {WeatherScreenParams} from '@/screens/WeatherScreen';
import {WeatherScreen} from '@/screens/WeatherScreen';

export type RouteParams = {
  Projects: undefined;
  Map: MapScreenParams;
  FeatureEditor: FeatureEditorScreenParams;
  Folders: FoldersScreenParams;
  SchemaEditor: SchemaEditorScreenParams;
  Camera: CameraScreenParams;
  PhotoViewer: PhotoViewerScreenParams;
  PhotoAnnotate: PhotoAnnotateScreenParams;
  AttributeTable: AttributeTableScreenParams;
  Layers: LayersScreenParams;
  LayerStyle: LayerStyleScreenParams;
  BaseMapEditor: BaseMapEditorScreenParams;
  AddServer: AddServerScreenParams;
  OfflineDownloads: OfflineDownloadsScreenParams;
  NewDownload: NewDownloadScreenParams;
  Import: ImportScreenParams;
  Export: ExportScreenParams;
  Settings: SettingsScreenParams;
  CoordinateSystem: CoordinateSystemScreenParams;
  Gnss: GnssScreenParams;
  NtripProfile: NtripProfileScreenParams;
  Stakeout: StakeoutScreenParams;
  StakeoutList: StakeoutListScreenParams;
  Offset: OffsetScreenParams;
  Compass: CompassScreenParams;
  Alerts: AlertsScreenParams;
  Weather: WeatherScreenParams;
  OpenArchive: OpenArchiveScreenParams;
  Backup: undefined;
  RecentlyDeleted: RecentlyDeletedScreenParams;
  Storage: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Name>;

export const SCREENS: {
  [Name in keyof RouteParams]: ComponentType<ScreenProps<Name>>;
} = {
  Projects: ProjectsScreen,
  Map: MapScreen,
  FeatureEditor: FeatureEditorScreen,
  Folders: FoldersScreen,
  SchemaEditor: SchemaEditorScreen,
  Camera: CameraScreen,
  PhotoViewer: PhotoViewerScreen,
  PhotoAnnotate: PhotoAnnotateScreen,
  AttributeTable: AttributeTableScreen,
  Layers: LayersScreen,
  LayerStyle: LayerStyleScreen,
  BaseMapEditor: BaseMapEditorScreen,
  AddServer: AddServerScreen,
  OfflineDownloads: OfflineDownloadsScreen,
  NewDownload: NewDownloadScreen,
  Import: ImportScreen,
  Export: ExportScreen,
  Settings: SettingsScreen,
  CoordinateSystem: CoordinateSystemScreen,
  Gnss: GnssScreen,
  NtripProfile: NtripProfileScreen,
  Stakeout: StakeoutScreen,
  StakeoutList: StakeoutListScreen,
  Offset: OffsetScreen,
  Compass: CompassScreen,
  Alerts: AlertsScreen,
  Weather: WeatherScreen,
  OpenArchive: OpenArchiveScreen,
  Backup: BackupScreen,
  RecentlyDeleted: RecentlyDeletedScreen,
  Storage: StorageScreen,
  About: AboutScreen,
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
