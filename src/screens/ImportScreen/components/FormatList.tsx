import Braces from 'lucide-react-native/icons/braces';
import Database from 'lucide-react-native/icons/database';
import Earth from 'lucide-react-native/icons/earth';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import Shapes from 'lucide-react-native/icons/shapes';
import Table from 'lucide-react-native/icons/table';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Row} from '@/components/rows/Row';
import {colors} from '@/constants/theme';

// The names of formats are the same in every language.
const FORMATS = [
  {key: 'shapefile', name: 'Shapefile', Icon: Shapes},
  {key: 'csv', name: 'CSV, TXT', Icon: Table},
  {key: 'kml', name: 'KML, KMZ', Icon: Earth},
  {key: 'gpx', name: 'GPX', Icon: Route},
  {key: 'geopackage', name: 'GeoPackage', Icon: Database},
  {key: 'geojson', name: 'GeoJSON', Icon: Braces},
  {key: 'mbtiles', name: 'MBTiles', Icon: MapIcon},
] as const;

export function FormatList() {
  const {t} = useTranslation('importing');
  return (
    <>
      {FORMATS.map(({key, name, Icon}) => (
        <Row
          key={key}
          label={name}
          description={t(`start.${key}`)}
          hasDivider={false}
          leading={
            <View className="h-11 w-11 items-center justify-center rounded-input bg-page">
              <Icon size={22} color={colors.brand} />
            </View>
          }
        />
      ))}
    </>
  );
}
