import type { SheetContent, Slide } from '../types';

const MONTHLY_EXPENSES = {
  Rent: 1450,
  Groceries: 480,
  Utilities: 165,
  Transport: 140,
  Insurance: 95,
  'Eating out': 180,
  Health: 70,
  Travel: 250,
  Gifts: 45,
  Savings: 600,
};

export function createBudget(year: number): SheetContent[] {
  const rows = Object.entries(MONTHLY_EXPENSES).map(([category, amount], index): [string, number, number] => {
    const planned = Math.round((amount * 1.04 ** (year - 2027)) / 5) * 5;
    return [category, planned, Math.round(planned * (1 - (index % 3) * 0.07))];
  });
  const sumColumn = (column: 1 | 2): number => rows.reduce((total, row) => total + row[column], 0);
  rows.push(['Total', sumColumn(1), sumColumn(2)]);
  return [
    {
      name: `Monthly ${year}`,
      rows: [['Category', 'Planned', 'Spent', 'Left'], ...rows.map(row => [...row, row[1] - row[2]])],
    },
    {
      name: 'Savings goals',
      rows: [
        ['Goal', 'Target', 'Saved'],
        ['Rainy day', 9000, 6400],
        ['Lisbon trip', 1200, 1050],
        ['New bicycle', 850, 300],
      ],
    },
  ];
}

export const TIMETABLE: SheetContent[] = [
  {
    name: 'Horario',
    rows: [
      ['Hora', 'Lunes', 'Martes', 'Miércoles', 'Jueves', 'Viernes'],
      ['09:00', 'Estadística', 'Diseño', 'Estadística', 'Diseño', 'Proyecto'],
      ['10:30', 'Portugués', 'Economía', 'Portugués', 'Economía', 'Proyecto'],
      ['12:00', 'Laboratorio', 'Tutoría', 'Laboratorio', 'Biblioteca', 'Seminario'],
      ['16:00', 'Piano', 'Natación', 'Piano', 'Natación', 'Libre'],
    ],
  },
  {
    name: 'Exámenes',
    rows: [
      ['Asignatura', 'Fecha', 'Aula'],
      ['Estadística', '8 de junio', 'B12'],
      ['Economía', '15 de junio', 'A03'],
    ],
  },
];

export const ROADMAP: Slide[] = [
  ['Product roadmap', 'What the Tramline app ships this year'],
  [
    'Where we are',
    'Two of three trips use a mobile ticket',
    'Buying a ticket takes twelve seconds',
    'Tickets still fail to load in tunnels',
  ],
  [
    'Spring',
    'Offline tickets on the airport line',
    'Live arrival times at every stop',
    'Larger text and better contrast',
  ],
  ['Summer and fall', 'Family passes', 'Bike rental in the same app', 'Two more cities'],
  [
    'How we measure it',
    'Failed inspections below 1%',
    'A ticket in under eight seconds',
    'Half of riders on a monthly pass',
  ],
];

export const GARDEN_WORKSHOP: Slide[] = [
  ['Taller de huerto urbano', 'Cultiva en tu balcón en cuatro semanas'],
  ['Qué necesitas', 'Cinco horas de sol al día', 'Macetas con buen drenaje', 'Sustrato ligero y compost'],
  ['Qué plantar primero', 'Lechugas y rabanitos', 'Albahaca y perejil', 'Tomates cherry, a partir de abril'],
  ['Riego', 'Mejor a primera hora', 'Moja la tierra, no las hojas', 'En verano, todos los días'],
];
