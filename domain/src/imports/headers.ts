import type { ImportKind } from '../wire/imports';
import type { ImportField } from './rows';

/** A column's example, its Portuguese header, and other headers that mean the same, surest first. */
type Header = [example: string, portuguese: string, ...others: string[]];

const ADDRESS = {
  cep: ['04022-020', 'CEP', 'postal code', 'zip'],
  street: ['Rua Pelotas', 'Logradouro', 'rua', 'endereço'],
  number: ['120', 'Número', 'nº', 'nro', 'num'],
  complement: ['conj. 31', 'Complemento'],
  district: ['Vila Mariana', 'Bairro'],
  city: ['São Paulo', 'Cidade', 'município'],
  uf: ['SP', 'UF', 'estado', 'state'],
} satisfies Record<string, Header>;

const PLAN: Header = ['P1', 'ID do plano', 'plano id', 'código do plano', 'plano', 'plan'];

export const HEADERS: { [Kind in ImportKind]: Record<ImportField<Kind>, Header> } = {
  plans: {
    id: ['P1', 'ID', 'id do plano', 'código do plano', 'código', 'identificador'],
    name: ['Dental Pleno', 'Nome', 'nome do plano', 'plano'],
    reimbursementCovered: ['sim', 'Cobre reembolso', 'reembolso coberto', 'tem reembolso', 'reembolso'],
    reimbursementCapBRL: [
      '1.850,00',
      'Teto de reembolso',
      'limite de reembolso',
      'teto',
      'reimbursement cap',
    ],
    ansProductNumber: [
      '499999990',
      'Registro do produto',
      'registro ANS',
      'número do produto ANS',
      'produto ANS',
    ],
    coverageArea: ['Nacional', 'Abrangência', 'área de abrangência', 'área de cobertura'],
  },
  coverage: {
    id: ['P1-81000030', 'ID', 'id da cobertura', 'identificador'],
    planId: PLAN,
    procedureCode: ['81000030', 'Código do procedimento', 'código TUSS', 'TUSS', 'código', 'code'],
    name: ['Consulta odontológica', 'Nome', 'nome do procedimento', 'procedimento', 'descrição'],
    category: ['Diagnóstico', 'Categoria', 'grupo'],
    waitingDays: ['30', 'Dias de carência', 'carência em dias', 'carência dias', 'carência'],
    yearlyLimit: ['2', 'Limite anual', 'limite por ano'],
    reimbursable: ['sim', 'Reembolsável'],
    referenceValueBRL: ['90,00', 'Valor de referência', 'reference value'],
  },
  contracts: {
    id: ['C1', 'ID', 'id do contrato', 'código do contrato', 'código', 'identificador'],
    segment: ['coletivo', 'Segmento', 'tipo de contratação', 'tipo'],
    planId: PLAN,
    companyName: ['Empresa Exemplo Ltda.', 'Empresa', 'nome da empresa', 'razão social', 'company'],
    status: ['ativo', 'Situação'],
    number: ['2027-0001', 'Número', 'número do contrato', 'nº do contrato'],
  },
  members: {
    id: ['M2', 'ID', 'id do beneficiário', 'código do beneficiário', 'código', 'identificador'],
    cpf: ['000.000.102-35', 'CPF'],
    name: ['Maria Exemplo', 'Nome', 'nome completo', 'nome do beneficiário'],
    birthDate: ['31/12/1990', 'Data de nascimento', 'nascimento', 'date of birth'],
    role: ['dependente', 'Tipo', 'tipo de beneficiário', 'titularidade', 'papel', 'vínculo'],
    holderId: ['M1', 'ID do titular', 'titular id', 'código do titular', 'titular', 'holder'],
    contractId: ['C1', 'ID do contrato', 'contrato id', 'código do contrato', 'contrato', 'contract'],
    cardNumber: [
      '0001000200030004',
      'Carteirinha',
      'número da carteirinha',
      'nº da carteirinha',
      'número do cartão',
      'cartão',
    ],
    validUntil: ['31/12/2027', 'Validade', 'válido até', 'válida até', 'data de validade'],
    coverageStart: ['01/03/2025', 'Início da cobertura', 'início de vigência', 'data de adesão'],
    socialName: ['Mari Exemplo', 'Nome social'],
    cns: ['700000000000005', 'CNS', 'cartão nacional de saúde', 'cartão SUS'],
    ...ADDRESS,
    email: ['maria@example.test', 'E-mail'],
    mobile: ['(11) 90000-0000', 'Celular', 'telefone celular', 'telefone', 'phone'],
  },
  providers: {
    id: ['D1', 'ID', 'id do prestador', 'código do prestador', 'código', 'identificador', 'CNES'],
    type: ['clínica', 'Tipo', 'tipo de prestador'],
    name: ['Clínica Exemplo', 'Nome', 'nome do prestador', 'nome fantasia'],
    cro: ['SP 12345', 'CRO'],
    specialties: ['Endodontia|Ortodontia', 'Especialidades', 'especialidade', 'specialty'],
    ...ADDRESS,
    lat: ['-23,5505', 'Latitude'],
    lng: ['-46,6333', 'Longitude', 'lon', 'long'],
    phone: ['(11) 3000-0000', 'Telefone', 'fone'],
    active: ['sim', 'Ativo', 'ativa', 'situação'],
  },
  treatments: {
    id: ['T1', 'ID', 'id do tratamento', 'código do tratamento', 'código', 'identificador'],
    memberId: [
      'M2',
      'ID do beneficiário',
      'beneficiário id',
      'código do beneficiário',
      'beneficiário',
      'member',
    ],
    providerId: ['D1', 'ID do prestador', 'prestador id', 'código do prestador', 'prestador', 'provider'],
    procedures: ['81000030|85100196:36:concluído', 'Procedimentos', 'procedimento'],
    status: ['em andamento', 'Situação'],
    startedAt: ['10/03/2026', 'Início', 'data de início', 'iniciado em'],
    updatedAt: [
      '17/03/2026 14:30',
      'Atualização',
      'data de atualização',
      'atualizado em',
      'última atualização',
    ],
  },
  glossary: {
    id: ['carie', 'ID', 'código', 'identificador'],
    term: ['Cárie', 'Termo'],
    definition: ['Lesão do dente causada por bactérias.', 'Definição', 'significado'],
    related: ['Placa|Restauração', 'Relacionados', 'termos relacionados', 'related terms'],
  },
};
