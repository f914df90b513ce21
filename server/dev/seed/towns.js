const TOWNS = {
  Alkmaar: [-25.44, 30.82],
  Bethal: [-26.46, 29.47],
  Boshof: [-28.54, 25.24],
  'Barkly West': [-28.54, 24.52],
  'Bela-Bela': [-24.88, 28.29],
  Bronkhorstspruit: [-25.81, 28.74],
  Coligny: [-26.33, 26.32],
  Danielskuil: [-28.19, 23.54],
  Dealesville: [-28.67, 25.76],
  Delportshoop: [-28.42, 24.3],
  Empangeni: [-28.75, 31.89],
  Ermelo: [-26.53, 29.98],
  Estcourt: [-29.01, 29.87],
  Gingindlovu: [-29.02, 31.58],
  Harrismith: [-28.27, 29.13],
  Hartbeesfontein: [-26.77, 26.42],
  Hendrina: [-26.16, 29.72],
  Howick: [-29.48, 30.23],
  Kestell: [-28.31, 28.7],
  Kimberley: [-28.73, 24.76],
  Klerksdorp: [-26.85, 26.67],
  Komatipoort: [-25.43, 31.95],
  Koster: [-25.86, 26.9],
  Kuruman: [-27.45, 23.43],
  Magaliesburg: [-26.0, 27.55],
  Malalane: [-25.49, 31.51],
  Mashishing: [-25.1, 30.46],
  Mbombela: [-25.47, 30.97],
  Melmoth: [-28.59, 31.4],
  Middelburg: [-25.78, 29.46],
  Moamba: [-25.6, 32.24],
  Mokopane: [-24.19, 29.01],
  'Mooi River': [-29.21, 30.0],
  'Paul Roux': [-28.3, 27.96],
  Paulpietersburg: [-27.42, 30.82],
  'Piet Retief': [-27.01, 30.81],
  Pietermaritzburg: [-29.6, 30.38],
  Pinetown: [-29.82, 30.87],
  Pretoria: [-25.75, 28.19],
  Senekal: [-28.32, 27.62],
  'Van Reenen': [-28.37, 29.38],
  Vryheid: [-27.77, 30.79],
};

const COAST_ROAD = ['Ermelo', 'Piet Retief', 'Paulpietersburg', 'Vryheid', 'Melmoth', 'Empangeni'];

/** For each of ROUTES, the towns on the way to its loading site, and from there to its offloading site. */
const TOWNS_BY_ROUTE = {
  coal: { loading: ['Pretoria', 'Bronkhorstspruit'], offloading: ['Middelburg', 'Hendrina', ...COAST_ROAD] },
  chrome: {
    loading: ['Mashishing'],
    offloading: ['Mashishing', 'Alkmaar', 'Mbombela', 'Malalane', 'Komatipoort', 'Moamba'],
  },
  cement: {
    loading: ['Klerksdorp', 'Hartbeesfontein', 'Coligny'],
    offloading: ['Koster', 'Magaliesburg', 'Pretoria', 'Bela-Bela', 'Mokopane'],
  },
  sulphur: { loading: ['Gingindlovu', 'Empangeni'], offloading: [...COAST_ROAD.toReversed(), 'Bethal'] },
  manganese: {
    loading: ['Kuruman'],
    offloading: ['Danielskuil', 'Delportshoop', 'Barkly West', 'Kimberley', 'Boshof', 'Dealesville'],
  },
  maize: {
    loading: ['Senekal', 'Paul Roux'],
    offloading: [
      'Kestell',
      'Harrismith',
      'Van Reenen',
      'Estcourt',
      'Mooi River',
      'Howick',
      'Pietermaritzburg',
      'Pinetown',
    ],
  },
};

export function getTownLocation(town) {
  const [lat, lng] = TOWNS[town];
  return { lat, lng };
}

/** @param {'loading' | 'offloading'} siteField */
export function listTownLocations(routeName, siteField) {
  return TOWNS_BY_ROUTE[routeName][siteField].map(getTownLocation);
}
