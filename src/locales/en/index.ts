import about from './about.json';
import alerts from './alerts.json';
import archive from './archive.json';
import baseMaps from './baseMaps.json';
import common from './common.json';
import compass from './compass.json';
import coordinates from './coordinates.json';
import downloads from './downloads.json';
import editor from './editor.json';
import exporting from './exporting.json';
import gnss from './gnss.json';
import importing from './importing.json';
import layers from './layers.json';
import map from './map.json';
import mapView from './mapView.json';
import permissions from './permissions.json';
import photos from './photos.json';
import projects from './projects.json';
import schema from './schema.json';
import settings from './settings.json';
import stakeout from './stakeout.json';
import table from './table.json';
import tools from './tools.json';
import track from './track.json';
import weather from './weather.json';

export const english = {
  about,
  alerts,
  archive,
  baseMaps,
  common,
  compass,
  coordinates,
  downloads,
  editor,
  exporting,
  gnss,
  importing,
  layers,
  map,
  mapView,
  permissions,
  photos,
  projects,
  schema,
  settings,
  stakeout,
  table,
  tools,
  track,
  weather,
};
