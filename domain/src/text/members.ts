import type { Contract, Member } from '../wire/members';
import { localized } from './language';

type MemberWords = {
  role: Record<Member['role'], string>;
  segment: Record<Contract['segment'], string>;
  contractStatus: Record<Contract['status'], string>;
};

export const MEMBER_WORDS = localized<MemberWords>(
  {
    role: { holder: 'Titular', dependent: 'Dependente' },
    segment: { group: 'Coletivo', individual: 'Individual' },
    contractStatus: { active: 'Ativo', suspended: 'Suspenso', cancelled: 'Cancelado' },
  },
  {
    role: { holder: 'Holder', dependent: 'Dependent' },
    segment: { group: 'Group', individual: 'Individual' },
    contractStatus: { active: 'Active', suspended: 'Suspended', cancelled: 'Cancelled' },
  },
);
