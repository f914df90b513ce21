function defineSite(name, address, [lat, lng], contactRole, instructions = '') {
  return { name, address, town: address.split(', ').at(-1), lat, lng, contactRole, instructions };
}

const COLLIERY = {
  ...defineSite(
    'Highveld Colliery, Gate 3',
    'R555, eMalahleni',
    [-25.87, 29.23],
    'Weighbridge clerk',
    'Hard hat and vest. Weigh empty first, then join lane 2.',
  ),
  contactPhone: '+27135550130',
};
const BULK_TERMINAL = defineSite(
  'Dry Bulk Terminal',
  'Harbour Arterial, Richards Bay',
  [-28.78, 32.04],
  'Gate controller',
  'Wait in the staging yard until your registration is called.',
);
const SMELTER = defineSite(
  'Tubatse Smelter',
  'R555, Steelpoort',
  [-24.73, 30.21],
  'Dispatch clerk',
  'Tarpaulin must be on before the exit weighbridge.',
);
const ORE_TERMINAL = defineSite(
  'Ore Terminal, Berth 15',
  'Porto de Maputo, Maputo',
  [-25.96, 32.56],
  'Tally clerk',
  'Keep the border papers ready at the gate.',
);
const CEMENT_WORKS = defineSite(
  'Dudfield Cement Works',
  'Deelpan Road, Lichtenburg',
  [-26.15, 26.16],
  'Packing plant foreman',
);
const BUILDERS_DEPOT = defineSite(
  'Ladanna Builders Depot',
  'Silicon Street, Polokwane',
  [-23.89, 29.44],
  'Yard manager',
);
const CHEMICAL_PLANT = defineSite(
  'Synfuels East Gate',
  'PDP Kruger Drive, Secunda',
  [-26.55, 29.17],
  'Shift supervisor',
  'No phones past the second boom.',
);
const ORE_MINE = defineSite('Kalahari Ore Siding', 'R380, Kathu', [-27.7, 23.05], 'Weighbridge clerk');
const RAIL_YARD = defineSite(
  'Bloemcon Rail Yard',
  'Maselspoort Road, Bloemfontein',
  [-29.11, 26.26],
  'Yard controller',
);
const GRAIN_SILO = defineSite('Co-op Silo 4', 'Station Road, Bethlehem', [-28.23, 28.31], 'Silo operator');
const FEED_MILL = defineSite('Maydon Wharf Mill', 'Maydon Road, Durban', [-29.87, 31.0], 'Intake supervisor');

export const ROUTES = {
  coal: { cargo: 'Coal', plannedWeightT: 34, loading: COLLIERY, offloading: BULK_TERMINAL, drivingHours: 8 },
  chrome: {
    cargo: 'Ferrochrome',
    plannedWeightT: 36,
    loading: SMELTER,
    offloading: ORE_TERMINAL,
    drivingHours: 6,
  },
  cement: {
    cargo: 'Cement',
    plannedWeightT: 32,
    loading: CEMENT_WORKS,
    offloading: BUILDERS_DEPOT,
    drivingHours: 8,
  },
  sulphur: {
    cargo: 'Sulphur',
    plannedWeightT: 32,
    loading: BULK_TERMINAL,
    offloading: CHEMICAL_PLANT,
    drivingHours: 7,
  },
  manganese: {
    cargo: 'Manganese ore',
    plannedWeightT: 35,
    loading: ORE_MINE,
    offloading: RAIL_YARD,
    drivingHours: 6,
  },
  maize: {
    cargo: 'Yellow maize',
    plannedWeightT: 30,
    loading: GRAIN_SILO,
    offloading: FEED_MILL,
    drivingHours: 6,
  },
};
