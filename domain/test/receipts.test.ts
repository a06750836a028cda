import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readReceipt } from '../src/receipts/read';

const SENDER = {
  family: [
    { id: 'marina', name: 'Marina Albuquerque Teles', cpf: '00000010154' },
    { id: 'rafael', name: 'Rafael Albuquerque Teles', cpf: '00000010235' },
  ],
  plan: [
    { procedureCode: '85100196', name: 'Restauração em resina fotopolimerizável 1 face' },
    { procedureCode: '85100200', name: 'Restauração em resina fotopolimerizável 2 faces' },
    { procedureCode: '84000198', name: 'Profilaxia: polimento coronário' },
    { procedureCode: '86000357', name: 'Manutenção de aparelho ortodôntico fixo' },
    { procedureCode: '85200166', name: 'Tratamento endodôntico unirradicular' },
    { procedureCode: '85200140', name: 'Tratamento endodôntico birradicular' },
  ],
};

/** Reads a page as typed here, column for column. A word that ends in ¿ is one that OCR doubts. */
function read(text, stamps = '', isExact = false) {
  const words = text.split('\n').flatMap((line, row) =>
    [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
      text: word.replace('¿', ''),
      isDoubtful: isExact ? undefined : word.endsWith('¿'),
      ...{ left: index * 6, right: (index + word.length) * 6, top: row * 14, bottom: row * 14 + 10 },
    })),
  );
  return readReceipt([{ words, stamps }], SENDER);
}

const readPdf = (text) => read(text, '', true);

const INVOICE = `
  PREFEITURA DE VILA FICTÍCIA            Número da Nota
  CNPJ 00.000.000/0001-91                00000418
  NOTA FISCAL DE SERVIÇOS - NFS-e        Data e Hora de Emissão
  RPS nº 77, emitido em 04/01/2027       05/01/2027 10:15:00
  NFS-e substituída                      Competência: 01/01/2027
                   PRESTADOR DE SERVIÇOS
  CPF/CNPJ: 11.222.333/0001-81           Inscrição Municipal: 12345678901
  Nome/Razão Social: CLINICA DENTE DE LEAO LTDA
                   TOMADOR DE SERVIÇOS
  Nome/Razão Social: MARINA ALBUQUERQUE TELES
  CPF/CNPJ: 000.000.101-54
                   DISCRIMINAÇÃO DOS SERVIÇOS
  Profilaxia
                   VALOR TOTAL DO SERVIÇO = R$ 1.600,00
  Código do Serviço: 04693 - Odontologia, consulta e implante dentário
  Valor Total das Deduções (R$)   Valor do ISS (R$)   Valor Líquido da Nota (R$)
                         100,00               30,00                     1.570,00
  Data de vencimento do ISS: 10/02/2027`;

const RECEIPT = `
  RECIBO                                            R$ 350,00
  Recebi de Marina A. Teles, CPF 000.000.101-54, a importância de
  R$ 350,00 (trezentos e cinquenta reais), referente a extração
  simples do dente 48, realizada em seu filho Rafael.
  São Paulo, 5 de janeiro de 2027.

  Helena Sampaio Lins
  Cirurgiã-dentista - CRO/SP 45.678
  CPF 000.000.106-69`;

describe('an invoice', () => {
  test('gives its issuer, day and gross amount, and not those that stand beside them', () => {
    expect(read(INVOICE)).toMatchObject({
      providerName: 'CLINICA DENTE DE LEAO LTDA',
      providerTaxId: '11222333000181',
      providerCro: null,
      serial: '418',
      serviceDate: '2027-01-05',
      amountCentavos: 160_000,
      memberId: 'marina',
      patientIds: [],
      lines: [{ procedureCode: '84000198', tooth: null }],
      isCancelled: false,
    });
  });

  test('may put its labels above their values, and its parties side by side', () => {
    expect(
      read(`
        Documento Auxiliar da NFS-e
        Número da NFS-e      Competência da NFS-e      Data e Hora da emissão da NFS-e
        12                   28/12/2026                05/01/2027 10:15:00
        TOMADOR DO SERVIÇO                PRESTADOR DO SERVIÇO
        CNPJ / CPF                        CNPJ / CPF
        000.000.103-16                    12.ABC.345/01DE-35
        VALOR TOTAL DA NFS-e     Valor da Operação / Serviço     Valor Líquido da NFS-e + IBS/CBS
                                 R$ 500,00                       R$ 505,00`),
    ).toMatchObject({
      providerTaxId: '12ABC34501DE35',
      serviceDate: '2026-12-28',
      amountCentavos: 50_000,
      memberId: null,
    });
  });

  test.each([
    ['fails its check digits', '11.222.333/0001-18'],
    ['is illegible', 'll.2Z2.3'],
  ])("gives no number, and never the customer's, when the issuer's %s", (_, printed) => {
    const strangers = INVOICE.replace('11.222.333/0001-81', printed).replace(
      '000.000.101-54',
      '000.000.103-16',
    );
    expect(read(strangers).providerTaxId).toBeNull();
    expect(read(strangers.replace('TOMADOR', 'T0MAD0R')).providerTaxId).toBeNull();
  });

  test("gives no name rather than the customer's, or half of the issuer's", () => {
    const smudged = INVOICE.replace('Nome/Razão Social: CLINICA', 'N0me CLINICA').replace(
      'TOMADOR',
      'T0MAD0R',
    );
    expect(read(smudged).providerName).toBeNull();
    const letterhead = (name) =>
      read(`NFS-e\n${name}\nRua dos Exemplos, 500\nCNPJ: 11.222.333/0001-81`).providerName;
    expect(letterhead('DENTE DE LEAO LTDA')).toBe('DENTE DE LEAO LTDA');
    expect(letterhead('DENTE DE LEAO SERVIÇOS DE\nSAUDE LTDA')).toBeNull();
  });

  test('is known by its town and its customer when its title is a picture', () => {
    const untitled = INVOICE.replace(/NOTA FISCAL|NFS-e|DE SERVIÇOS/g, (words) => ' '.repeat(words.length));
    expect(read(untitled)).toMatchObject({ providerTaxId: '11222333000181', amountCentavos: 160_000 });
  });

  test('gives its gross amount when it calls the customer a client', () => {
    const text = 'Nota Fiscal de Serviço\nCliente: Marina\nValor bruto: 3.600,00\nLíquido a pagar: 3.420,00';
    expect(readPdf(text).amountCentavos).toBe(360_000);
  });

  test('is not dated by the day when it was looked up', () => {
    expect(read(`${INVOICE}\n  Consulta realizada em 08/01/2027 às 18:39:29.`).serviceDate).toBe(
      '2027-01-05',
    );
  });

  test('is still read when OCR spoils the labels of its total and its day', () => {
    const spoiled = INVOICE.replace('VALOR TOTAL DO SERVIÇO', 'VAL/R T/ /O').replace(
      'de Emissão',
      'de E/ /ão',
    );
    expect(read(spoiled)).toMatchObject({ serviceDate: '2027-01-05', amountCentavos: null });
    const repeated = `${spoiled}\n  Base de cálculo: 1.600,00`;
    expect(read(repeated).amountCentavos).toBeNull();
    expect(read(repeated.replace('100,00', '  0,00')).amountCentavos).toBe(160_000);
    expect(read(INVOICE.replace('TOTAL DO', 'TQTAL¿ DO')).amountCentavos).toBe(160_000);
  });

  test('a figure that OCR doubts counts only if it is printed twice', () => {
    const doubted = INVOICE.replace('1.600,00', '1.600,00¿');
    expect(read(doubted).amountCentavos).toBeNull();
    expect(read(`${doubted}\n  Base de cálculo: 1.600,00`).amountCentavos).toBe(160_000);
  });

  test('is cancelled by a stamp or a notice', () => {
    expect(read(INVOICE, 'SUBSTITUÍDA').isCancelled).toBe(true);
    expect(read(`${INVOICE}\n  *** NOTA CANCELADA ***`).isCancelled).toBe(true);
    expect(read(`${INVOICE}\n  Situação: Cancelada`).isCancelled).toBe(true);
    expect(read(`${INVOICE}\n  Esta nota pode ser cancelada em 30 dias.   Cancelada: Não`).isCancelled).toBe(
      false,
    );
  });
});

describe('a plain receipt', () => {
  test('is read from its prose and its signature', () => {
    expect(read(RECEIPT)).toMatchObject({
      providerName: 'Helena Sampaio Lins',
      providerTaxId: '00000010669',
      providerCro: 'CRO-SP 45678',
      serviceDate: '2027-01-05',
      amountCentavos: 35_000,
      memberId: 'rafael',
      lines: [{ procedureCode: '82000875', tooth: 48 }],
    });
  });

  test('may be a form, as from Receita Saúde', () => {
    expect(
      read(`
        Receita Saúde - Recibo Eletrônico de Serviços de Saúde
        Profissional
        Nome                          CPF
        HELENA SAMPAIO LINS           000.000.106-69
        Ocupação: Odontólogo          Registro profissional: 45678/SP
        Pagador
        Nome                          CPF
        MARINA ALBUQUERQUE TELES      000.000.101-54
        Beneficiário
        Nome                          CPF
        RAFAEL ALBUQUERQUE TELES      000.000.102-35
        Data do pagamento             Valor
        04/01/2027                    R$ 180,00
        Emitido em 06/01/2027`),
    ).toMatchObject({
      providerName: 'HELENA SAMPAIO LINS',
      providerTaxId: '00000010669',
      providerCro: 'CRO-SP 45678',
      serviceDate: '2027-01-04',
      amountCentavos: 18_000,
      memberId: 'rafael',
    });
  });

  test.each([
    ['Dente de Leão Ltda\nCNPJ 11.222.333/0001-81\nRECIBO\nDentista: Helena Lins', 'Dente de Leão Ltda'],
    ['RECIBO\nDentista: Helena Lins\nCNPJ 11.222.333/0001-81', 'Helena Lins'],
    ['TERMO DE QUITAÇÃO\nA empresa de CNPJ 11.222.333/0001-81 declara ter recebido', null],
  ])("the issuer's name in %j is %s", (text, name) => {
    expect(read(text).providerName).toBe(name);
  });

  test("may call itself a proof of payment, if it names a patient as a bank's does not", () => {
    const slip = 'Comprovante de pagamento\nCNPJ 11.222.333/0001-81\nTotal: R$ 90,00';
    expect(read(slip).providerTaxId).toBeNull();
    expect(read(`${slip}\nPaciente: Rafael`).providerTaxId).toBe('11222333000181');
  });

  test.each([
    'Testemunha: Ivo Reis, CPF 000.000.103-16',
    'Processado por PagaFácil Instituição de Pagamento, CNPJ 11.222.333/0001-81',
    'Para reembolso junto à Dental Exemplo Ltda, CNPJ 11.222.333/0001-81',
    'Gráfica Exemplo Ltda - CNPJ 11.222.333/0001-81',
    'Clínica solicitante: Odonto Exemplo, CNPJ 11.222.333/0001-81',
  ])('was not issued by %j, even where the dentist gives no number', (line) => {
    for (const text of [`${RECEIPT}\n\n\n\n  ${line}`, `  ${line}\n${RECEIPT}`]) {
      expect(readPdf(text)).toMatchObject({
        providerTaxId: '00000010669',
        providerName: 'Helena Sampaio Lins',
      });
      expect(readPdf(text.replace('CPF 000.000.106-69', '')).providerTaxId).toBeNull();
    }
  });

  test.each([
    ['Recibo. Foi pago a Dente de Leão Ltda (CNPJ 11.222.333/0001-81).', 'Dente de Leão Ltda'],
    ['RECIBO\n11.222.333/0001-81\nDENTE DE LEÃO LTDA - ME', 'DENTE DE LEÃO LTDA - ME'],
    ['Recibo\nProfissional\n000.000.106-69 - HELENA LINS', 'HELENA LINS'],
    [
      'Recibo\nSão Paulo, 5 de janeiro de 2027\nHelena Lins · CPF 000.000.106-69 · CRO-SP 45678',
      'Helena Lins',
    ],
    ['Instituto Planalto de         Recibo\nReabilitação Oral Ltda\nCNPJ 11.222.333/0001-81', null],
  ])("with no label, the issuer's name in %j is %s", (text, name) => {
    expect(readPdf(text).providerName).toBe(name);
  });

  test('was not issued by a company that its text only mentions', () => {
    const text =
      'Recibo\nRecebi R$ 430,00.\nA sedação foi acertada à parte com Sedare Ltda, CNPJ 11.222.333/0001-81.';
    expect(readPdf(text).providerTaxId).toBeNull();
  });

  test('has whole reais only where no comma can have been lost', () => {
    const text = 'R E C I B O\nTotal pago: R$ 410';
    expect([readPdf(text).amountCentavos, read(text).amountCentavos]).toEqual([41_000, null]);
  });

  test("never takes the payer's CPF for the dentist's", () => {
    const unsigned = RECEIPT.replace('CPF 000.000.106-69', '');
    expect(read(unsigned).providerTaxId).toBeNull();
    expect(read(unsigned.replace('000.000.101-54', '000.000.103-16')).providerTaxId).toBeNull();
  });

  test.each([
    ['CRO-SP 45678', 'CRO-SP 45678'],
    ['CRO: 45678/SP', 'CRO-SP 45678'],
    ['CROSP nº 45.678', 'CRO-SP 45678'],
    ['C.R.O. SP-CD-45678', 'CRO-SP 45678'],
    ['45678 CRO-SP', 'CRO-SP 45678'],
    ['CRO: 45678   UF: SP', 'CRO-SP 45678'],
    ['CRO 45678', null],
    ['CRO 45678 de São Paulo', null],
    ['CRM-SP 45678', null],
    ['Solicitante: Ivo Reis CRO-SP 11111', null],
    ['CRO-SP 45678 e CRO-SP 11111', null],
  ])('the registration %s is %s', (printed, cro) => {
    expect(read(RECEIPT.replace('CRO/SP 45.678', printed)).providerCro).toBe(cro);
  });

  test.each([
    ['Valor total do tratamento: R$ 3.000,00\nRecebi a quantia de R$ 500,00', 50_000],
    [
      'Descrição   Qtde   Valor total\nLimpeza     1           160,00\nFlúor       1            80,00\nTOTAL                   240,00',
      24_000,
    ],
    ['Subtotal: R$ 200,00\nDesconto: R$ 20,00\nTotal: R$ 180,00', 18_000],
    ['Recebi a importância de R$ 1.200 (mil e duzentos reais)', 120_000],
    ['Limpeza R$ 160,00\nFlúor R$ 80,00', null],
    ['Total: R$ 160,00\nRECIBO\nTotal: R$ 80,00', null],
    ['Total: 90,00 €', null],
    ['Recebi de Marina a quantia de mil, duzentos e cinco reais e dez centavos', 120_510],
    ['R$ 350,00\nRecebi a importância de trezentos e\ncinquenta reais, mais nada. Brinde: R$ 20,00', 35_000],
    [
      'Do tratamento orçado em R$ 2.300,00, recebi, a título de\nentrada, R$ 500,00, restando R$ 1.800,00.',
      50_000,
    ],
    ['Já haviam sido pagos R$ 1.200,00.\nRecebo agora R$ 400,00.', 40_000],
    ['Recebi R$ 1.500,00.\nOs R$ 2.700,00 restantes serão pagos depois.', 150_000],
    ['Duas coroas a R$ 840,00 cada, totalizando R$ 1.680,00', 168_000],
    ['Recebemos R$ 805,00, sendo R$ 305,00 em dinheiro e R$ 500,00 no cartão', 80_500],
    ['Total R$ 1.140,00\nPago em 6x de R$ 190,00', 114_000],
    ['Total       180,00\nRecebido    200,00\nTroco        20,00', 18_000],
    [
      'Pago anteriormente   Recebido neste ato   Saldo a pagar\n900,00               875,00               1.750,00',
      87_500,
    ],
    ['Restauração nos dentes anteriores: R$ 140,00', 14_000],
    ['Quantia: R$ ___760,00___', 76_000],
    ['Orçamento 1187, total de R$ 4.200,00\nSaldo em aberto: R$ 2.520,00', null],
    ['Trib. aprox. R$ 41,70', null],
    ['TOTAL.......1.181,00\nTROCO..........19,00', 118_100],
  ])('the amount of %j is %s', (text, centavos) => {
    expect(read(`RECIBO\n${text}`).amountCentavos).toBe(centavos);
  });

  test.each([
    ['Data do atendimento: 02/01/27\nData: 05/01/2027', '2027-01-02'],
    ['Data de nascimento: 22/11/2014\nCampinas, 1º de janeiro de 2027', '2027-01-01'],
    ['Nascimento\n22/11/2014', null],
    ['Sessões em 02/01/2027 e 04/01/2027', null],
    ['Data: 31/02/2027', null],
    ['Pago em 5 jan. 2027', '2027-01-05'],
    ['Data: __05__/__01__/__2027__', '2027-01-05'],
    ['Dia    Mês    Ano\n05     01     2027', '2027-01-05'],
    ['PAGO 05JAN2027', '2027-01-05'],
    ['Niterói, aos cinco dias do mês de janeiro de dois mil e vinte e sete.', '2027-01-05'],
    ['O resto será pago em 3 vezes, a primeira em 22/02/2027.\nBrasília-DF, 05/01/2027', '2027-01-05'],
    ['Vence em      Baixa\n10/01/2027    05/01/2027\n10/02/2027    05/01/2027', '2027-01-05'],
    ['Volta Redonda, 5 de janeiro de 2027', '2027-01-05'],
    ['Bloco 50x2 - 02/2023', null],
    ['Próxima consulta: 15/01/2027', null],
    ['Retorno agendado para 15/01/2027', null],
    ['Conforme contrato de 02/09/2026.\nRio de Janeiro - RJ, 5 de janeiro de 2027', '2027-01-05'],
  ])('the day of %j is %s', (text, date) => {
    expect(read(`RECIBO\n${text}`).serviceDate).toBe(date);
  });

  test.each([
    ['Paciente: RAFAEL A. TELES', { memberId: 'rafael' }],
    ['Tratamento de Rafael Albuquerque Teles', { memberId: 'rafael', patientIds: [] }],
    ['Pac.: Rafael A. Teles', { memberId: 'rafael' }],
    ['Selante no menor Rafael', { memberId: 'rafael' }],
    ['Limpeza do Rafael', { memberId: null }],
    ['Paciente: Rafael Souza', { memberId: null }],
    ['Paciente: Rafael, CPF 000.000.103-16', { memberId: null, strangerCpf: '00000010316' }],
    ['Paciente: Rafael\nPaciente: Marina', { memberId: null, patientIds: ['rafael', 'marina'] }],
    [
      'Paciente: a mesma\nDra. Helena Lins, CPF 000.000.106-69',
      { strangerCpf: null, providerTaxId: '00000010669' },
    ],
  ])('who was treated in %j', (text, expected) => {
    expect(read(`Recebi de Marina Albuquerque Teles\n${text}`)).toMatchObject(expected);
  });

  test.each([
    ['Limpeza e aplicação de flúor', ['84000198', '84000090']],
    ['Limpeza e profilaxia', ['84000198']],
    ['Obturação em resina, duas faces, dentes 16, 26 e 36', ['85100200:16', '85100200:26', '85100200:36']],
    ['Restauração em resina fotopolimerizável\n1 face (14); Selante #36', ['85100196:14', '84000074:36']],
    ['Dente 11: canal unirradicular\nDente 24: canal 2 condutos', ['85200166:11', '85200140:24']],
    ['8.510.019-6 Rest. el. 21   R$ 180,00', ['85100196:21']],
    ['Exodontia de dente de leite', ['83000089']],
    ['Manutenção ortodôntica, parcela 11 de 24', ['86000357']],
    ['Consulta de urgência + RX periapical', ['81000049', '81000421']],
    ['Raio X', []],
    ['Restauração de amálgama', []],
    ['Tratamento odontológico', []],
  ])('the procedures of %j are %j', (text, expected) => {
    const { lines } = read(`RECIBO ODONTOLÓGICO\nDescrição\n${text}\nTotal: R$ 1,00`);
    expect(lines.map(({ procedureCode, tooth }) => procedureCode + (tooth ? `:${tooth}` : ''))).toEqual(
      expected,
    );
  });

  test('words that fit several procedures only suggest them', () => {
    expect(read('Recibo referente a 2 restaurações em resina no dente 26')).toMatchObject({
      lines: [],
      teeth: [26],
      suggestedCodes: ['85100196', '85100200'],
    });
  });

  test("another trade's receipt names no dental procedure", () => {
    expect(read('Recebi R$ 90,00 referente a consulta e limpeza de pele')).toMatchObject({
      amountCentavos: 9000,
      lines: [],
    });
  });
});

test.each([
  ['PREFEITURA DE VILA FICTÍCIA\nCNPJ 00.000.000/0001-91\nNOTA FISCAL AVULSA', { providerTaxId: null }],
  ['RECIBO\nRecebido por: Helena Lins\nCPF 000.000.106-69', { providerTaxId: '00000010669' }],
  ['RECIBO\nCRO/UF: 45678/SP', { providerCro: 'CRO-SP 45678' }],
  [
    'RECIBO\nVencimento    Pagamento\n02/01/2027    05/01/2027\nContrato de 03/08/2026',
    { serviceDate: '2027-01-05' },
  ],
  ['Recebemos em 05/01/2027 o orçamento de 03/08/2026', { serviceDate: '2027-01-05' }],
  [
    'NFS-e\nEmissão (Horário de Brasília)\n05/01/2027 10:15\nVisto em 08/01/2027 09:00',
    { serviceDate: '2027-01-05' },
  ],
  [
    'NFS-e\nValor Serviço\n190,00\nProfilaxia\n120,00\nValor Total: 310,00\nBase de Cálculo: 310,00',
    { amountCentavos: 31000 },
  ],
  ['NFS-e\nServiços: 2.380,00\nDesconto: 238,00\nTotal a pagar: 2.142,00', { amountCentavos: 238000 }],
  [
    'Recebi R$ 760,00 de Ivo Reis,\nCPF 000.000.103-16, por Marina Albuquerque Teles',
    { providerTaxId: null },
  ],
  ['NFS-e\nValor Serviço: 360,00\nValor Serviço: 200,00\nValor Total: 560,00', { amountCentavos: 56000 }],
  ['NFS-e\nValor Serviço: 360,00\nValor Serviço: 200,00\nValor Total: 500,00', { amountCentavos: null }],
])('the labels of %j give %j', (text, expected) => {
  expect(read(text)).toMatchObject(expected);
});

test('a paper that is no receipt gives blanks', () => {
  const report = read(
    'LAUDO RADIOGRÁFICO\nData: 05/01/2027\nDra. Helena Lins CRO-SP 45678 CPF 000.000.106-69',
  );
  expect(Object.values(report).flat().filter(Boolean)).toEqual([]);
});

test('with any words lost, the issuer and the amount are right or blank', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(INVOICE, RECEIPT),
      fc.array(fc.nat(100), { maxLength: 6 }),
      fc.constantFrom(read, readPdf),
      (text, lost, readAs) => {
        let position = 0;
        const damaged = readAs(
          text.replace(/\S+/g, (word) => (lost.includes(position++) ? '~'.repeat(word.length) : word)),
        );
        const whole = read(text);
        for (const field of ['providerTaxId', 'amountCentavos'])
          expect([null, whole[field]]).toContain(damaged[field]);
      },
    ),
  );
});
