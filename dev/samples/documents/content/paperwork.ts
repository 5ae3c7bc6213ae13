import type { TextDocument } from '../types';

export const RENTAL_AGREEMENT: TextDocument = {
  title: 'Rental agreement',
  subtitle: '48 Maple Street, Apartment 3',
  blocks: [
    'This agreement is between Dana Whitfield, the landlord, and Alex Rivera, the tenant. It covers the two-bedroom apartment at the address above, with one parking space and a storage room.',
    '# 1. Term',
    'The lease runs for twelve months from the day the keys are handed over. After that it renews month by month until either party ends it with sixty days of written notice.',
    '# 2. Rent and deposit',
    'Rent is due on the first day of each month, by bank transfer. The deposit is returned within 21 days of moving out, less the cost of any damage beyond normal wear.',
    [
      ['Payment', 'When', 'Amount'],
      ['Rent', 'Monthly', '$1,450'],
      ['Parking', 'Monthly', '$60'],
      ['Deposit', 'On signing', '$2,900'],
    ],
    '# 3. Utilities',
    'The landlord pays for water and trash collection. The tenant pays for electricity, gas and internet, and puts those accounts in their own name within the first week.',
    '# 4. Repairs',
    'The landlord keeps the heating, plumbing and appliances in working order. Urgent repairs begin within 24 hours of being reported, and all others within ten days.',
    '# 5. Pets and guests',
    'One cat or one small dog is welcome. Guests may stay for up to fourteen nights in a row. The apartment may not be sublet without written permission.',
    '# 6. Access',
    'The landlord gives two days of notice before a visit, except in an emergency such as a leak or a fire.',
    '# 7. Moving out',
    'Both parties walk through the apartment together on the last day. The tenant returns three keys and the garage remote, and leaves a forwarding address.',
  ],
};

export const CAR_POLICY: TextDocument = {
  title: 'Póliza del coche',
  subtitle: 'Seguros Almendro · Póliza 000-4821',
  blocks: [
    'Seguro a todo riesgo con franquicia a nombre de Alex Rivera. La póliza dura un año y se renueva salvo aviso con un mes de antelación.',
    '# Coberturas',
    [
      ['Garantía', 'Límite'],
      ['Daños propios', 'Franquicia de 300 €'],
      ['Lunas, robo e incendio', 'Incluidos'],
      ['Coche de sustitución', '15 días'],
      ['Prima anual', '486,20 €'],
    ],
    '# En caso de accidente',
    'Ponte a salvo, haz fotos de los vehículos y rellena el parte amistoso. Tienes siete días para comunicarlo a la aseguradora.',
  ],
};

export const RESUME: TextDocument = {
  title: 'Alex Rivera',
  subtitle: 'Product manager · alex@example.com',
  blocks: [
    'Product manager with eight years of experience in travel and transport apps. Works in English and Spanish.',
    '# Experience',
    [
      ['Role', 'Company', 'Years'],
      ['Senior product manager', 'Tramline', '2023 to now'],
      ['Product manager', 'Harbor Tickets', '2020 to 2023'],
      ['Analyst', 'Fieldnote', '2018 to 2020'],
    ],
    '# Highlights',
    'Led the launch of mobile tickets in four cities, now used for two of every three trips.',
    'Cut the time to buy a ticket from fifty seconds to twelve.',
    '# Education',
    'Degree in industrial engineering, with a final project on bus timetables.',
  ],
};

export const KICKOFF_MINUTES: TextDocument = {
  title: 'Kickoff meeting minutes',
  subtitle: 'Offline tickets project · Alex, Marta, Priya and Tom',
  blocks: [
    '# Goal',
    'Riders should be able to show a valid ticket with no signal. One in nine failed inspections happens in a tunnel, where the app cannot load.',
    '# Decisions',
    'The pilot covers the airport line only. Tickets are stored on the phone for 24 hours. We will review the results after six weeks and then decide on the other lines.',
    '# Next steps',
    [
      ['Task', 'Owner', 'Due'],
      ['Sketch the ticket screen', 'Marta', 'Friday'],
      ['Test the scanners', 'Tom', 'Next Tuesday'],
      ['Brief the inspectors', 'Priya', 'In two weeks'],
    ],
  ],
};

export const COVER_LETTER: TextDocument = {
  title: 'Carta de presentación',
  subtitle: 'Alex Rivera · alex@example.com',
  blocks: [
    'Estimada Sra. Ortega:',
    'Le escribo para presentar mi candidatura al puesto de responsable de producto. Llevo ocho años creando aplicaciones de viajes y transporte, y me gustaría aportar esa experiencia a su equipo.',
    'En mi puesto actual dirigí el lanzamiento del billete móvil en cuatro ciudades. Hoy se usa en dos de cada tres trayectos, y la compra ha pasado de cincuenta segundos a doce.',
    'Adjunto mi currículum y quedo a su disposición para una entrevista.',
    'Un cordial saludo,',
    'Alex Rivera',
  ],
};

export const TRAIN_TICKETS: TextDocument = {
  title: 'Train tickets to Lisbon',
  subtitle: 'Booking K7M2QX · Alex Rivera',
  blocks: [
    [
      ['Journey', 'Departs', 'Arrives', 'Seat'],
      ['Porto to Lisbon', 'Thu 09:40', '12:30', 'Car 4, 52'],
      ['Lisbon to Porto', 'Mon 17:05', '19:55', 'Car 2, 18'],
    ],
    'Be on the platform ten minutes before departure. You can change either journey for free until the day before.',
  ],
};

export const DISHWASHER_MANUAL: TextDocument = {
  title: 'Dishwasher manual',
  subtitle: 'Model DW-60',
  blocks: [
    '# Before the first wash',
    'Fill the salt container in the floor of the tub, then the rinse aid dispenser in the door. Run the quick program once with the machine empty.',
    '# Programs',
    [
      ['Program', 'Temperature', 'Time'],
      ['Eco', '50 °C', '3 h 20 min'],
      ['Intensive', '70 °C', '2 h 15 min'],
      ['Quick', '45 °C', '30 min'],
    ],
    '# Cleaning the filter',
    'Once a month, turn the filter to the left and lift it out. Rinse it under the tap and lock it back in place.',
    '# Error codes',
    [
      ['Code', 'What to do'],
      ['E1', 'Open the water tap'],
      ['E2', 'Clean the filter and the drain hose'],
      ['E4', 'Close the tap and call for service'],
    ],
  ],
};

export const PAYSLIP: TextDocument = {
  title: 'Payslip',
  subtitle: 'Tramline · Alex Rivera',
  blocks: [
    [
      ['Item', 'Amount'],
      ['Gross pay', '$5,400.00'],
      ['Taxes and insurance', '-$1,250.00'],
      ['Total', '$4,150.00'],
    ],
  ],
};

function formatMonth(timestamp: number, locale: string): string {
  return new Date(timestamp).toLocaleDateString(locale, { month: 'long', year: 'numeric' });
}

export function createBankStatement(issuedAt: number): TextDocument {
  return {
    title: 'Account statement',
    subtitle: `Juniper Bank · ${formatMonth(issuedAt, 'en')}`,
    blocks: [
      [
        ['Day', 'Description', 'Amount'],
        ['1', 'Salary', '$4,150.00'],
        ['1', 'Rent and parking', '-$1,510.00'],
        ['6', 'Corner Market', '-$132.40'],
        ['12', 'Electricity', '-$68.15'],
        ['20', 'Transfer to savings', '-$600.00'],
        ['Total', 'Change in balance', '$1,839.45'],
      ],
      'Tell us within sixty days if you do not recognize a payment.',
    ],
  };
}

export function createInvoice(number: number, issuedAt: number): TextDocument {
  const hours = 1 + (number % 3);
  return {
    title: `Invoice ${number}`,
    subtitle: `Spoke Bicycle Repair · ${formatMonth(issuedAt, 'en')}`,
    blocks: [
      [
        ['Item', 'Quantity', 'Amount'],
        ['Workshop time', `${hours} h`, `$${hours * 45}.00`],
        ['Brake pads', '2', '$28.00'],
        ['Total', '', `$${hours * 45 + 28}.00`],
      ],
      'Payment is due within thirty days. Thank you for riding with us.',
    ],
  };
}

export function createElectricityBill(issuedAt: number): TextDocument {
  return {
    title: 'Factura de la luz',
    subtitle: `Energía del Valle · ${formatMonth(issuedAt, 'es')}`,
    blocks: [
      [
        ['Concepto', 'Detalle', 'Importe'],
        ['Potencia', '4,6 kW', '14,20 €'],
        ['Energía', '212 kWh', '33,92 €'],
        ['Impuestos', '21 %', '10,11 €'],
        ['Total', '', '58,23 €'],
      ],
      'El importe se cargará en tu cuenta el día 5 del próximo mes. Has consumido un 8 % menos que en el mismo periodo del año pasado.',
    ],
  };
}

export const WEDDING_MENU: TextDocument = {
  title: 'Menú de la boda',
  subtitle: 'Lucía y Daniel · Finca Los Olivos',
  blocks: [
    '# Aperitivo',
    'Jamón ibérico, croquetas de setas y chupitos de salmorejo.',
    '# Cena',
    'Ensalada de bogavante con mango. Solomillo con patatas a la crema, o arroz de verduras de la huerta.',
    '# Postre',
    'Tarta de limón y merengue, café y cava.',
  ],
};
