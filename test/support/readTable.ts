/** Runs one of the viewer's table readers, and returns each sheet with its rows. */
export async function readTable(reader, bytes, locale = 'en-US') {
  const sheets = [];
  await reader(new Uint8Array(await bytes), locale, {
    addSheet(name) {
      const rows = [];
      sheets.push({ name, rows });
      return row => rows.push(row);
    },
    reportProgress: () => {},
  });
  return sheets;
}
