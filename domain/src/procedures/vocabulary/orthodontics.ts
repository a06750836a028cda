import type { Family } from './family';

// prettier-ignore
export const ORTHODONTICS: Family[] = [
  {
    called: 'aparelho, aparelho ortodôntico, aparelho fixo, ortodontia, orto, braces',
    soughtAs: 'dente torto, dente separado, alinhar os dentes, colocar aparelho, bráquete',
    documents: ['orthodonticPlan'],
    variants: [
      ['86000098', 'Aparelho fixo de metal', 'Metal braces', 'aparelho metálico'],
      ['86000063', 'Aparelho fixo transparente', 'Clear braces', 'aparelho estético, aparelho de safira, aparelho de porcelana'],
      ['86000110', 'Aparelho fixo de metal em alguns dentes', 'Partial metal braces', 'aparelho metálico parcial'],
      ['86000080', 'Aparelho fixo transparente em alguns dentes', 'Partial clear braces', 'aparelho estético parcial'],
      ['87000199', 'Aparelho móvel', 'Removable braces', 'aparelho removível'],
    ],
  },
  {
    called: 'manutenção de aparelho, manutenção de aparelho ortodôntico, manutenção ortodôntica, manutenção de ortodontia, manutenção orto, manut orto, mensalidade do aparelho',
    soughtAs: 'aparelho, apertar aparelho, trocar borrachinha, bráquete solto, ortodontia, braces',
    documents: ['orthodonticPlan'],
    variants: [
      ['86000357', 'Manutenção de aparelho fixo', 'Braces adjustment'],
      ['86000373', 'Manutenção de aparelho móvel', 'Removable braces adjustment', 'manutenção de aparelho removível'],
      ['86000365', 'Manutenção de aparelho ortopédico', 'Orthopaedic appliance adjustment'],
    ],
  },
  {
    called: 'contenção ortodôntica, retainer',
    soughtAs: 'contenção, depois do aparelho, ortodontia',
    variants: [
      ['86000209', 'Contenção fixa', 'Fixed retainer'],
      ['86000608 86000462', 'Contenção móvel', 'Removable retainer', 'placa de contenção, placa de hawley'],
    ],
  },
  {
    called: 'documentação ortodôntica, documentação odontológica, pasta ortodôntica',
    soughtAs: 'documentação, exames para aparelho, ortodontia',
    variants: [
      ['81000553', 'Documentação digital', 'Digital records'],
      ['81000308', 'Molde dos dentes', 'Dental casts', 'modelos ortodônticos, modelo de estudo, modelo de gesso'],
      ['81000278 81000456', 'Fotos dos dentes e do rosto', 'Photos of the teeth and face'],
      ['81000537', 'Medidas do rosto sobre a radiografia', 'Cephalometric tracing', 'traçado cefalométrico, cefalometria'],
      ['86000420', 'Molde para estudo da mordida', 'Casts for a bite study', 'modelos gnatostáticos'],
      ['86000292', 'Exame dos músculos da mastigação', 'Test of the chewing muscles', 'eletromiografia'],
    ],
  },
  {
    soughtAs: 'criança, perdeu dente de leite cedo, odontopediatria',
    called: 'mantenedor de espaço, space maintainer',
    variants: [
      ['83000097', 'Guarda-espaço fixo', 'Fixed space maintainer'],
      ['83000100', 'Guarda-espaço removível', 'Removable space maintainer'],
      ['86000616', 'Recolocação do guarda-espaço', 'Refitting a space maintainer'],
    ],
  },
  {
    soughtAs: 'aparelho ortopédico, ortodontia, mordida cruzada, mordida aberta, mordida errada',
    documents: ['orthodonticPlan'],
    variants: [
      ['86000225 86000233 86000560', 'Expansor fixo do céu da boca', 'Fixed palate expander', 'disjuntor, hyrax, haas, quadrihélice'],
      ['86000470 86000497 86000527', 'Expansor móvel', 'Removable expander'],
      ['86000314 86000322', 'Grade para língua ou para quem chupa dedo', 'Tongue or thumb crib', 'grade palatina'],
      ['86000055 86000047', 'Freio de burro (aparelho externo)', 'Headgear', 'aparelho extrabucal, aeb'],
      ['86000381', 'Máscara para puxar o maxilar', 'Reverse-pull face mask', 'máscara facial, tração reversa'],
      ['86000390', 'Queixeira', 'Chin cup', 'mentoneira'],
      ['86000039 86000330 86000187 86000519', 'Propulsor do queixo', 'Appliance that brings the jaw forward', 'herbst, twin block, protração mandibular'],
      ['86000179 86000128 86000020 86000403 86000411 86000578 86000586 86000012', 'Guia móvel do crescimento da boca', 'Removable growth appliance', 'bionator, klammt, bimler, frankel'],
      ['86000241 86000250 86000268 86000276 86000284 86000306 86000454', 'Mola ou placa para levar dentes para trás', 'Appliance that moves teeth back', 'distalizador'],
      ['86000144 86000152 86000160 86000195', 'Arco de apoio por dentro dos dentes', 'Holding arch', 'arco lingual, barra transpalatina, botão de nance'],
      ['86000438 86000446 86000489 86000543 86000551 86000594', 'Pista ou placa para corrigir a mordida', 'Bite plane', 'pistas de planas, plano inclinado, batente'],
      ['86000500', 'Placa para endireitar caninos', 'Canine uprighting plate'],
      ['86000535', 'Placa para afastar o lábio', 'Lip bumper', 'placa lábio ativa'],
      ['82000964', 'Mini-implante de ortodontia', 'Orthodontic mini-screw', 'mini implante, implante ortodôntico'],
    ],
  },
];
