import amphora from '@lucide/icons/icons/amphora';
import anchor from '@lucide/icons/icons/anchor';
import axe from '@lucide/icons/icons/axe';
import ban from '@lucide/icons/icons/ban';
import bird from '@lucide/icons/icons/bird';
import bone from '@lucide/icons/icons/bone';
import bug from '@lucide/icons/icons/bug';
import cable from '@lucide/icons/icons/cable';
import camera from '@lucide/icons/icons/camera';
import car from '@lucide/icons/icons/car';
import check from '@lucide/icons/icons/check';
import church from '@lucide/icons/icons/church';
import circleDot from '@lucide/icons/icons/circle-dot';
import construction from '@lucide/icons/icons/construction';
import crosshair from '@lucide/icons/icons/crosshair';
import diamond from '@lucide/icons/icons/diamond';
import drill from '@lucide/icons/icons/drill';
import droplet from '@lucide/icons/icons/droplet';
import factory from '@lucide/icons/icons/factory';
import fence from '@lucide/icons/icons/fence';
import fireExtinguisher from '@lucide/icons/icons/fire-extinguisher';
import fish from '@lucide/icons/icons/fish';
import flag from '@lucide/icons/icons/flag';
import flame from '@lucide/icons/icons/flame';
import flaskConical from '@lucide/icons/icons/flask-conical';
import flower2 from '@lucide/icons/icons/flower-2';
import fuel from '@lucide/icons/icons/fuel';
import gauge from '@lucide/icons/icons/gauge';
import gem from '@lucide/icons/icons/gem';
import grid3x3 from '@lucide/icons/icons/grid-3x3';
import house from '@lucide/icons/icons/house';
import info from '@lucide/icons/icons/info';
import lamp from '@lucide/icons/icons/lamp';
import landmark from '@lucide/icons/icons/landmark';
import leaf from '@lucide/icons/icons/leaf';
import lightbulb from '@lucide/icons/icons/lightbulb';
import mapPin from '@lucide/icons/icons/map-pin';
import milestone from '@lucide/icons/icons/milestone';
import mountain from '@lucide/icons/icons/mountain';
import pawPrint from '@lucide/icons/icons/paw-print';
import pickaxe from '@lucide/icons/icons/pickaxe';
import plugZap from '@lucide/icons/icons/plug-zap';
import radioTower from '@lucide/icons/icons/radio-tower';
import shovel from '@lucide/icons/icons/shovel';
import signpost from '@lucide/icons/icons/signpost';
import sprout from '@lucide/icons/icons/sprout';
import square from '@lucide/icons/icons/square';
import star from '@lucide/icons/icons/star';
import target from '@lucide/icons/icons/target';
import tent from '@lucide/icons/icons/tent';
import tractor from '@lucide/icons/icons/tractor';
import trafficCone from '@lucide/icons/icons/traffic-cone';
import trash from '@lucide/icons/icons/trash';
import treeDeciduous from '@lucide/icons/icons/tree-deciduous';
import treePine from '@lucide/icons/icons/tree-pine';
import trees from '@lucide/icons/icons/trees';
import triangle from '@lucide/icons/icons/triangle';
import triangleExclamationPoint from '@lucide/icons/icons/triangle-exclamation-point';
import truck from '@lucide/icons/icons/truck';
import utilityPole from '@lucide/icons/icons/utility-pole';
import warehouse from '@lucide/icons/icons/warehouse';
import wavesHorizontal from '@lucide/icons/icons/waves-horizontal';
import wheat from '@lucide/icons/icons/wheat';
import wrench from '@lucide/icons/icons/wrench';
import x from '@lucide/icons/icons/x';
import zap from '@lucide/icons/icons/zap';

/** Lucide icon data by the name that layers and features store. */
export const FEATURE_ICONS = {
  'map-pin': mapPin,
  flag,
  star,
  target,
  crosshair,
  triangle,
  square,
  diamond,
  x,
  hazard: triangleExclamationPoint,
  ban,
  check,
  info,
  camera,
  'utility-pole': utilityPole,
  zap,
  'plug-zap': plugZap,
  lightbulb,
  lamp,
  'radio-tower': radioTower,
  cable,
  gauge,
  droplet,
  'waves-horizontal': wavesHorizontal,
  'fire-extinguisher': fireExtinguisher,
  flame,
  fuel,
  'circle-dot': circleDot,
  'grid-3x3': grid3x3,
  'tree-pine': treePine,
  'tree-deciduous': treeDeciduous,
  trees,
  sprout,
  leaf,
  wheat,
  'flower-2': flower2,
  axe,
  'paw-print': pawPrint,
  bird,
  fish,
  bug,
  mountain,
  pickaxe,
  shovel,
  gem,
  drill,
  amphora,
  bone,
  landmark,
  house,
  warehouse,
  factory,
  church,
  fence,
  signpost,
  milestone,
  'traffic-cone': trafficCone,
  construction,
  car,
  truck,
  tractor,
  tent,
  anchor,
  wrench,
  'flask-conical': flaskConical,
  trash,
};

type FeatureIconName = keyof typeof FEATURE_ICONS;

export const FEATURE_ICON_NAMES = Object.keys(
  FEATURE_ICONS,
) as FeatureIconName[];
