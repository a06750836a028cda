// How stored identifiers are shown. Apart from their parsers, whose libraries the card does not need.

export const digitsOf = (text: string) => text.replace(/\D/g, '');

export const formatCpf = (cpf: string) => cpf.replace(/^(\d{3})(\d{3})(\d{3})(\d{2})$/, '$1.$2.$3-$4');

/** A CPF or a CNPJ. */
export const formatTaxId = (taxId: string) =>
  formatCpf(taxId).replace(/^(\w{2})(\w{3})(\w{3})(\w{4})(\d{2})$/, '$1.$2.$3/$4-$5');

export const formatCep = (cep: string) => cep.replace(/^(\d{5})(\d{3})$/, '$1-$2');

export const formatCns = (cns: string) => cns.replace(/^(\d{3})(\d{4})(\d{4})(\d{4})$/, '$1 $2 $3 $4');

export const formatPhone = (phone: string) =>
  phone
    .replace(/^(0[3589]00)(\d{3})(\d{4})$/, '$1 $2 $3')
    .replace(/^(?:\+55)?(\d{2})(\d{4,5})(\d{4})$/, '($1) $2-$3');

export const formatCardNumber = (cardNumber: string) =>
  /^\w+$/.test(cardNumber) ? cardNumber.replace(/(.{4})(?=.)/g, '$1 ') : cardNumber;
