export const SAMPLE_ARTICLES = {
  en: {
    title: 'The night train returns',
    text: 'After twelve years, the sleeper to the coast runs again from May.\nIt leaves at 10 p.m. and arrives in time for breakfast. Each cabin has two beds, and bicycles travel free.\nTickets go on sale on Monday.',
  },
  es: {
    title: 'Vuelve el tren nocturno',
    text: 'Doce años después, el tren cama a la costa vuelve a circular en mayo.\nSale a las diez de la noche y llega a la hora del desayuno. Cada cabina tiene dos camas y las bicicletas viajan gratis.\nLos billetes salen a la venta el lunes.',
  },
};
