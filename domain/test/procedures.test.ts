import { describe, expect, test } from 'vitest';
import {
  commonProcedures,
  documentsFor,
  everydayName,
  PROCEDURES,
  takesTooth,
} from '../src/procedures/catalogue';
import { searchProcedures } from '../src/procedures/search';

// In the order of a plan's listing, by name, which puts the rare before the usual.
const PLAN = Object.entries({
  'Aparelho ortodôntico fixo metálico': '86000098',
  'Aplicação tópica de flúor': '84000090',
  'Aumento de coroa clínica': '82000212',
  'Consulta odontológica de urgência': '81000049',
  'Consulta odontológica inicial': '81000065',
  'Coroa total metálica': '85400149',
  'Exodontia simples de decíduo': '83000089',
  'Exodontia simples de permanente': '82000875',
  'Profilaxia: polimento coronário': '84000198',
  'Radiografia panorâmica de mandíbula/maxila': '81000405',
  'Radiografia periapical': '81000421',
  'Raspagem supra-gengival': '85300047',
  'Reimplante dentário com contenção': '82001251',
  'Remoção de dentes inclusos/impactados': '82001286',
  'Restauração de amálgama - 1 face': '85100099',
  'Restauração em resina fotopolimerizável 1 face': '85100196',
  'Restauração em resina fotopolimerizável 2 faces': '85100200',
  'Retratamento endodôntico multirradicular': '85200107',
  'Tratamento endodôntico unirradicular': '85200166',
}).map(([name, procedureCode]) => ({ name, procedureCode }));

const found = (query, plan = PLAN) => searchProcedures(plan, query).map((item) => item.procedureCode);

describe('searching procedures', () => {
  test.each([
    ['84000198', ['limpeza', 'limp', 'LIMPESA', 'limepza', 'limpeza nos dentes do meu filho', 'cleaning']],
    ['85100196', ['obturação', 'obturacoes', 'obturassão', 'cárie', 'restauração', 'buraco no dente']],
    ['85100200', ['obturação de duas faces', 'resina 2 faces']],
    ['82001286', ['siso', 'sizo', 'tirar o siso', 'dente do juízo']],
    ['81000421', ['raio x', 'raio-X', 'rx', 'raio', 'radiografias']],
    ['81000405', ['rx panoramico', 'panorâmica']],
    ['85200166', ['canal', 'canais', 'tratamento de canal', 'endo']],
    ['85200107', ['refazer canal']],
    ['82000875', ['extração', 'arrancar dente']],
    ['83000089', ['tirar dente de leite']],
    ['81000049', ['dor de dente', 'emergência']],
    ['85300047', ['tártaro', 'gengiva sangrando', 'supragengival']],
    ['85400149', ['coroa', 'pivô']],
    ['86000098', ['aparelho', 'dente torto']],
    ['81000065', ['81000065', '8.100.006-5', 'avaliação']],
  ])('%s comes first for %j', (code, queries) => {
    expect(queries.map((query) => found(query)[0])).toEqual(queries.map(() => code));
  });

  test.each([
    'implante',
    'implantes',
    'inplante',
    'coroa sobre implante',
    'clareamento',
    'qwerty',
    '81000066',
  ])('what the plan lacks finds nothing: %s', (query) => expect(found(query)).toEqual([]));

  test('a blank query keeps the whole plan in its order', () => {
    expect(searchProcedures(PLAN, '  ')).toEqual(PLAN);
  });

  test("an insurer's own code is found by the everyday word for its name", () => {
    const plan = [
      { procedureCode: 'X1', name: 'Profilaxia infantil' },
      { procedureCode: 'X2', name: 'Taxa de sala' },
    ];
    expect(found('limpeza', plan)).toEqual(['X1']);
    expect(found('taxa', plan)).toEqual(['X2']);
  });

  test('every procedure is listed once, and is found by its everyday name in both languages', () => {
    expect(new Set(PROCEDURES.map(({ code }) => code)).size).toBe(PROCEDURES.length);
    const lost = PROCEDURES.filter(({ code, names }) =>
      [names.pt, names.en].some((name) => !found(name, [{ procedureCode: code, name: code }]).length),
    );
    expect(lost).toEqual([]);
  });
});

test('the everyday name is given only where it adds to the official one', () => {
  expect(everydayName({ procedureCode: '84000198', name: 'Profilaxia' }, 'pt')).toBe('Limpeza');
  expect(everydayName({ procedureCode: '84000198', name: 'LIMPEZA' }, 'pt')).toBeNull();
  expect(everydayName({ procedureCode: 'X1', name: 'Profilaxia' }, 'en')).toBeNull();
});

test("the common procedures are the plan's own, the most frequent first", () => {
  expect(commonProcedures(PLAN).slice(0, 2)).toMatchObject([
    { procedureCode: '84000198' },
    { procedureCode: '85100196' },
  ]);
});

test('fillings and root canals take a tooth; cleanings and unknown codes do not', () => {
  expect(['85100196', '85200166', '84000198', 'X1'].map(takesTooth)).toEqual([true, true, false, false]);
});

test('what to attach fits the procedures and the type of request, each thing once', () => {
  expect(documentsFor('refund', ['84000198'])).toEqual(['receipt']);
  expect(documentsFor('refund', ['82001286', '85200166', '85400149'])).toEqual([
    'receipt',
    'xraysBeforeAndAfter',
  ]);
  expect(documentsFor('prior', ['85200166', '81000421'])).toEqual(['quote', 'xrayBefore']);
});
