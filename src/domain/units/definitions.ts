/** Size of each unit in its dimension's base unit, as a decimal or an exact ratio. */
const FACTORS_BY_DIMENSION = {
  length: {
    meter: '1',
    foot: '0.3048',
    kilometer: '1000',
    mile: '1609.344',
    centimeter: '0.01',
    inch: '0.0254',
    millimeter: '0.001',
    yard: '0.9144',
    decimeter: '0.1',
    decameter: '10',
    hectometer: '100',
    micrometer: '1e-6',
    nanometer: '1e-9',
    nauticalMile: '1852',
    furlong: '201.168',
    fathom: '1.8288',
    lightYear: '9460730472580800',
  },
  mass: {
    kilogram: '1',
    pound: '0.45359237',
    gram: '0.001',
    ounce: '0.028349523125',
    milligram: '1e-6',
    microgram: '1e-9',
    stone: '6.35029318',
    tonne: '1000',
    shortTon: '907.18474',
    longTon: '1016.0469088',
    troyOunce: '0.0311034768',
    carat: '0.0002',
  },
  temperature: { celsius: '1', fahrenheit: '5/9', kelvin: '1' },
  volume: {
    liter: '1',
    gallon: '3.785411784',
    milliliter: '0.001',
    centiliter: '0.01',
    deciliter: '0.1',
    hectoliter: '100',
    quart: '0.946352946',
    pint: '0.473176473',
    cup: '0.2365882365',
    fluidOunce: '0.0295735295625',
    tablespoon: '0.01478676478125',
    teaspoon: '0.00492892159375',
    metricCup: '0.25',
    metricTablespoon: '0.015',
    metricTeaspoon: '0.005',
    imperialGallon: '4.54609',
    imperialQuart: '1.1365225',
    imperialPint: '0.56826125',
    imperialFluidOunce: '0.0284130625',
    cubicMeter: '1000',
    cubicDecimeter: '1',
    cubicCentimeter: '0.001',
    cubicYard: '764.554857984',
    cubicFoot: '28.316846592',
    cubicInch: '0.016387064',
    barrel: '158.987294928',
  },
  area: {
    squareMeter: '1',
    squareFoot: '0.09290304',
    squareKilometer: '1e6',
    squareMile: '2589988.110336',
    hectare: '10000',
    acre: '4046.8564224',
    squareCentimeter: '0.0001',
    squareMillimeter: '1e-6',
    squareInch: '0.00064516',
    squareYard: '0.83612736',
  },
  speed: {
    kilometerPerHour: '5/18',
    milePerHour: '0.44704',
    meterPerSecond: '1',
    footPerSecond: '0.3048',
    knot: '1852/3600',
  },
  time: {
    hour: '3600',
    minute: '60',
    second: '1',
    millisecond: '0.001',
    microsecond: '1e-6',
    nanosecond: '1e-9',
    day: '86400',
    week: '604800',
    month: '2628000',
    year: '31536000',
    leapYear: '31622400',
    decade: '315360000',
    century: '3153600000',
  },
  data: {
    gigabyte: '1e9',
    megabyte: '1e6',
    terabyte: '1e12',
    petabyte: '1e15',
    kilobyte: '1000',
    byte: '1',
    bit: '0.125',
    kilobit: '125',
    megabit: '125000',
    gigabit: '1.25e8',
    kibibyte: '1024',
    mebibyte: '1048576',
    gibibyte: '1073741824',
    tebibyte: '1099511627776',
  },
  energy: {
    kilocalorie: '4184',
    kilojoule: '1000',
    calorie: '4.184',
    joule: '1',
    wattHour: '3600',
    kilowattHour: '3600000',
    btu: '1055.05585262',
  },
  power: {
    kilowatt: '1000',
    horsepower: '745.69987158227022',
    metricHorsepower: '735.49875',
    watt: '1',
    megawatt: '1e6',
  },
  pressure: {
    bar: '1e5',
    psi: '4.4482216152605/0.00064516',
    atmosphere: '101325',
    pascal: '1',
    hectopascal: '100',
    kilopascal: '1000',
    millibar: '100',
    millimeterOfMercury: '133.322387415',
  },
  fuelEconomy: {
    literPer100Kilometers: '100',
    milePerGallon: '1.609344/3.785411784',
    milePerImperialGallon: '1.609344/4.54609',
    kilometerPerLiter: '1',
  },
  angle: { degree: '1', radian: '180/3.1415926535897932384626433832795028841972', revolution: '360' },
  frequency: { hertz: '1', revolutionPerMinute: '1/60', kilohertz: '1000', megahertz: '1e6', gigahertz: '1e9' },
} as const;

export type Dimension = keyof typeof FACTORS_BY_DIMENSION;
export type UnitId = { [Key in Dimension]: keyof (typeof FACTORS_BY_DIMENSION)[Key] }[Dimension];
export type UnitCategoryId = Dimension | 'cooking';

export interface UnitCategory {
  id: UnitCategoryId;
  /** Mutually convertible units. The first two are the category's default pair. */
  unitIds: readonly UnitId[];
}

const DIMENSIONS = Object.keys(FACTORS_BY_DIMENSION) as Dimension[];

export const UNITS = Object.fromEntries(
  DIMENSIONS.flatMap(dimension =>
    Object.entries(FACTORS_BY_DIMENSION[dimension]).map(([unitId, factor]) => [unitId, { dimension, factor }]),
  ),
) as Readonly<Record<UnitId, { dimension: Dimension; factor: string }>>;

export const UNIT_IDS = Object.keys(UNITS) as readonly UnitId[];

const COOKING_CATEGORY: UnitCategory = {
  id: 'cooking',
  unitIds: [
    'cup',
    'milliliter',
    'tablespoon',
    'teaspoon',
    'fluidOunce',
    'pint',
    'quart',
    'liter',
    'metricCup',
    'metricTablespoon',
    'metricTeaspoon',
  ],
};

export const UNIT_CATEGORIES: readonly UnitCategory[] = DIMENSIONS.flatMap(id => {
  const category = { id, unitIds: Object.keys(FACTORS_BY_DIMENSION[id]) as UnitId[] };
  return id === 'volume' ? [category, COOKING_CATEGORY] : [category];
});
