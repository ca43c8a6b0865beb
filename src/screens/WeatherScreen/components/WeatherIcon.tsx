import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';

import {classifyWeather} from '@/weather/classifyWeather';
import type {Conditions} from '@/weather/forecast';

const DAY_ICONS = {
  clear: Sun,
  partlyCloudy: CloudSun,
  overcast: Cloud,
  fog: CloudFog,
  drizzle: CloudDrizzle,
  freezingRain: CloudHail,
  rain: CloudRain,
  snow: CloudSnow,
  thunderstorm: CloudLightning,
};

const NIGHT_ICONS = {...DAY_ICONS, clear: Moon, partlyCloudy: CloudMoon};

interface WeatherIconProps {
  conditions: Conditions;
  size: number;
  color: string;
}

export function WeatherIcon({conditions, ...iconProps}: WeatherIconProps) {
  const kind = classifyWeather(conditions.weatherCode);
  const icons = conditions.isDay ? DAY_ICONS : NIGHT_ICONS;
  const Icon = kind ? icons[kind] : Thermometer;
  return <Icon {...iconProps} />;
}
