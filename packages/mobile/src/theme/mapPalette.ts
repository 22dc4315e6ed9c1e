// Map colours. The base map is muted, so that colour means a route or a hazard.

import type { ColorScheme } from './palette';

const sharedColors = {
  trafficLow: '#34B759',
  trafficModerate: '#F7CB15',
  trafficHeavy: '#FF8A1F',
  trafficSevere: '#D70015',
  pothole: '#FFB020',
  onPothole: '#2B1B00',
  crash: '#D70015',
  otherHazard: '#505D75',
  cluster: '#2B3342',
  hotspot: '#D70015',
  position: '#0761E0',
  outline: '#FFFFFF',
};

const dayColors = {
  ...sharedColors,
  land: '#F5F3EE',
  sea: '#A9D8F3',
  beach: '#F8EBC4',
  park: '#CDE8BA',
  building: '#EAE7E0',
  buildingOutline: '#E1DDD4',
  buildingExtrusion: '#E9E5DC',
  footpath: '#E2DED5',
  tunnel: '#E7E4DD',
  minorRoad: '#FFFFFF',
  minorRoadCasing: '#DCD9D2',
  secondaryRoad: '#FFFFFF',
  secondaryRoadCasing: '#C9C7C2',
  primaryRoad: '#FDF0C6',
  primaryRoadCasing: '#E2CE94',
  streetLabel: '#5F6168',
  districtLabel: '#565B68',
  labelHalo: '#FAF9F6',
  waterLabel: '#1F5C8A',
  route: '#1A7CFF',
  routeCasing: '#0750BD',
  alternativeRoute: '#9DB9E8',
  alternativeRouteCasing: '#5A80C0',
  travelledRoute: '#AEB6C2',
  travelledRouteCasing: '#97A1B0',
};

export type MapPalette = typeof dayColors;

const nightColors: MapPalette = {
  ...sharedColors,
  land: '#212832',
  sea: '#122C52',
  beach: '#3C3C38',
  park: '#1F3D38',
  building: '#2A323E',
  buildingOutline: '#303946',
  buildingExtrusion: '#2A3341',
  footpath: '#2E3743',
  tunnel: '#2B3440',
  minorRoad: '#414C5C',
  minorRoadCasing: '#1A2029',
  secondaryRoad: '#556276',
  secondaryRoadCasing: '#1A2029',
  primaryRoad: '#6B788D',
  primaryRoadCasing: '#1A2029',
  streetLabel: '#D3DAE5',
  districtLabel: '#AEB9CB',
  labelHalo: '#1A2029',
  waterLabel: '#7FAEE0',
  route: '#4DA3FF',
  routeCasing: '#0F57B8',
  alternativeRoute: '#56789F',
  alternativeRouteCasing: '#2C4563',
  travelledRoute: '#7C8CA3',
  travelledRouteCasing: '#5C6B80',
};

export const mapPalettes: Record<ColorScheme, MapPalette> = {
  light: dayColors,
  dark: nightColors,
};
