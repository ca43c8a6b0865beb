import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Wifi from 'lucide-react-native/icons/wifi';

export const TRANSPORT_ICONS = {spp: Bluetooth, ble: Bluetooth, tcp: Wifi};
