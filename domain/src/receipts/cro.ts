import { parseCro } from '../input/identifiers';
import { labelsOf } from './labels';
import { cellAbove, findAll, type Found, type Sheet } from './layout';

const NUMBER = String.raw`(?:n[o°º.]*\s?|cd[ -]?)?(?:\d{1,3}\.\d{3}|\d{3,6})`;
const REGISTRATION = String.raw`(?<registration>(?!n[or])[a-z]{2}[\s:.)/-]{0,3}(?:sob (?:o )?)?${NUMBER}|${NUMBER}(?:[\s,-]{1,3}uf:?\s|[ /(-]{1,3})[a-z]{2})(?!\w|[.,]\d)`;
const COUNCIL = String.raw`\bc\.?r\.?o(?:/uf)?|registro(?: profissional| no conselho)?|conselho regional de odontologia`;

const AFTER_ITS_LABEL = new RegExp(String.raw`(?:${COUNCIL})[\s:./(-]{0,3}${REGISTRATION}`, 'g');
const BEFORE_ITS_LABEL =
  /(?<![\d./-])(?<registration>\d{3,6} (?:[dn]o )?cro[ /-]?[a-z]{2})\b(?![\s:./-]{0,3}(?:n[o°º.]*\s?|cd.?)?\d{1,3}\.?\d{2,3}(?![.\d]))/g;
const ALONE_IN_ITS_CELL = new RegExp(String.raw`(?<=[\t\n])${REGISTRATION}(?=[\t\n])`, 'g');
const HEADING = new RegExp(`^(?:${COUNCIL}):?$`);

/** The dentist who sent the patient did not give the care. */
const REFERRER = /solicita|requisi|(?:indicad|encaminhad|pedid)[ao]s? p|indicacao|\b(?:ind|solic)\b/;

/** The registrations of those who gave the care. A bare "registro" may be any council's, so it needs a dental paper. */
export function crosOf(sheet: Sheet, isDental: boolean) {
  const headingOf = (found: Found) => labelsOf(sheet, found).above?.plain ?? '';
  const isReferrers = ({ cell, start }: Found) =>
    REFERRER.test(sheet.plain.slice(cell.start, start)) ||
    REFERRER.test(/^\S+(?: \S+)?$/.exec(cellAbove(sheet, cell)?.plain ?? '')?.[0] ?? '');
  return [
    ...findAll(sheet, AFTER_ITS_LABEL).filter(({ text }) => isDental || !text.startsWith('registro')),
    ...findAll(sheet, BEFORE_ITS_LABEL),
    ...findAll(sheet, ALONE_IN_ITS_CELL).filter((found) => isDental && HEADING.test(headingOf(found))),
  ]
    .filter((found) => !isReferrers(found))
    .map((found) => ({
      ...found,
      cro: parseCro(found.groups.registration?.replace(/\buf\b|sob(?: o\b)?|\b[dn]o |[\s:()]/g, ' ') ?? ''),
    }))
    .filter(({ cro }) => cro);
}
