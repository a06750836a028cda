import { parseTooth } from '../input/identifiers';
import { takesTooth } from '../procedures/catalogue';
import { procedureNamer } from '../procedures/named';
import { MAX_PROCEDURES } from '../rules/limits';
import type { Sheet } from './layout';

export type PlanProcedure = { procedureCode: string; name: string };

const DESCRIPTION_STARTS =
  /discriminacao|descricao|detalhamento|especificacao|referente|\bitem \d+:|relativ[oa]|correspondente a|\bref\.|(?<=[\t\n])(?:tratamento|servico)s?(?: realizados?:?| prestados?:|:)|procedimentos?\b/;
// Past these come the law's list of trades and the fine print, which speak of "limpeza" and "consulta" too.
const DESCRIPTION_ENDS =
  /\n(?:valor|total|subtotal|codigo d[eo]|atividade|informacoes|outras inf|observac|retenc|assinatura|dra?\b|_)|tribut|cnae|autenticidade|cirurgia[o-]|especialista|$/;
const DESCRIPTION = new RegExp(
  `(?:${DESCRIPTION_STARTS.source})[^]{0,2000}?(?=${DESCRIPTION_ENDS.source})`,
  'g',
);

const ITEM_BREAK = /[\n;|+]|(?:[,.]| e)\s(?!\d\d\b)/;
const MOST_ITEMS = 200;
const TEETH =
  /(?:\b(?:dentes?|elementos?|elem|el|sisos?)\b[\s:.]*(?:n[o°º.]+s?\s?)?|[#(])\d\d(?:(?:\s?[,/-]\s?|\se\s| )\d\d)*(?![\d%/]|[.,]\d|\s?\w+\))/g;

const teethIn = (text: string) =>
  (text.match(TEETH)?.join().match(/\d\d/g) ?? []).flatMap((typed) => parseTooth(typed) ?? []);

const distinct = <Item>(items: Item[]) => [
  ...new Map(items.map((item) => [JSON.stringify(item), item])).values(),
];

export const NO_CARE = { lines: [], teeth: [], suggestedCodes: [] };

/** The procedures and teeth in the description of the service. */
export function careOf({ plain }: Sheet, plan: PlanProcedure[]) {
  const namedIn = procedureNamer(plan);
  const pieces = (plain.match(DESCRIPTION) ?? [])
    .flatMap((text) => text.split(ITEM_BREAK))
    .slice(0, MOST_ITEMS);

  // A piece that names nothing new carries on the item before it, as a wrapped line or "dente 26" does.
  const items: string[] = [];
  for (const piece of pieces) {
    const previous = items.at(-1);
    if (previous && !namedIn(piece).length) items[items.length - 1] = `${previous} ${piece}`;
    else items.push(piece);
  }

  const named = items.flatMap((item) => namedIn(item).map((naming) => ({ ...naming, teeth: teethIn(item) })));
  const lines = named
    .filter(({ isSure }) => isSure)
    .flatMap(({ codes: [procedureCode = ''], teeth }) =>
      (takesTooth(procedureCode) && teeth.length ? teeth : [null]).map((tooth) => ({ procedureCode, tooth })),
    );
  const undecided = named.flatMap(({ codes, isSure }) => (isSure ? [] : codes));
  return {
    lines: distinct(lines).slice(0, MAX_PROCEDURES),
    teeth: distinct(items.flatMap(teethIn)),
    suggestedCodes: distinct(undecided).filter((code) => plan.some((item) => item.procedureCode === code)),
  };
}
