import { strToU8, zipSync } from 'fflate';

// Workbooks part by part, since no library writes the odd ones that other systems do.

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const LINKS = `${SCHEMAS}/officeDocument/2006/relationships`;
const TYPES = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

const linksTo = (targets) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${targets
    .map(
      ([type, target], at) => `<Relationship Id="rId${at + 1}" Type="${LINKS}/${type}" Target="${target}"/>`,
    )
    .join('')}</Relationships>`;

/** A cell is text, null, or `{type, style, xml}`. Style 1 has the first of `formats`. */
function cellXml(cell, address) {
  if (cell === null) return '';
  const {
    type = 'n',
    style = 0,
    xml,
  } = typeof cell === 'string' ? { type: 'inlineStr', xml: `<is><t>${cell}</t></is>` } : cell;
  return `<c r="${address}" s="${style}" t="${type}">${xml}</c>`;
}

function sheetXml({ rows, merges = [] }) {
  const data = rows.map(
    (cells, at) =>
      `<row r="${at + 1}">${cells.map((cell, column) => cellXml(cell, `${String.fromCharCode(65 + column)}${at + 1}`)).join('')}</row>`,
  );
  const merged = merges.map((range) => `<mergeCell ref="${range}"/>`).join('');
  return `<worksheet ${MAIN}><sheetData>${data.join('')}</sheetData>${merged && `<mergeCells>${merged}</mergeCells>`}</worksheet>`;
}

/** Each sheet is `{rows, name?, merges?, state?}`. */
export function workbookOf(sheets, { formats = [], prefix = 'r', main = 'workbook.xml' } = {}) {
  const sheetParts = sheets.map((_, at) => ['worksheet', `worksheets/sheet${at + 1}.xml`]);
  const listed = sheets.map(
    ({ name = 'Plan1', state = 'visible' }, at) =>
      `<sheet name="${name}" state="${state}" sheetId="${at + 1}" ${prefix}:id="rId${at + 1}"/>`,
  );
  const codes = formats.map(
    (code, at) => `<numFmt numFmtId="${164 + at}" formatCode="${code.replaceAll('"', '&quot;')}"/>`,
  );
  const styles = formats.map((_, at) => `<xf numFmtId="${164 + at}" applyNumberFormat="1"/>`);
  const linked = [...sheetParts, ['styles', 'styles.xml']];
  const parts = {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">${[
      ['sheet.main', main],
      ...linked,
    ]
      .map(([type, part]) => `<Override PartName="/xl/${part}" ContentType="${TYPES}.${type}+xml"/>`)
      .join('')}</Types>`,
    '_rels/.rels': linksTo([['officeDocument', `xl/${main}`]]),
    [`xl/${main}`]: `<workbook ${MAIN} xmlns:${prefix}="${LINKS}"><sheets>${listed.join('')}</sheets></workbook>`,
    [`xl/_rels/${main}.rels`]: linksTo(linked),
    'xl/styles.xml': `<styleSheet ${MAIN}><numFmts>${codes.join('')}</numFmts><cellXfs><xf numFmtId="0"/>${styles.join('')}</cellXfs></styleSheet>`,
    ...Object.fromEntries(sheetParts.map(([, part], at) => [`xl/${part}`, sheetXml(sheets[at])])),
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])));
}
