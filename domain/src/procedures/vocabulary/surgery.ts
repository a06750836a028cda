import type { Family } from './family';

// prettier-ignore
export const SURGERY: Family[] = [
  {
    soughtAs: 'pus, infecção, inchaço, rosto inchado, gengiva inchada, gengiva inflamada, bolinha na gengiva, dor, swelling',
    variants: [
      ['82001030', 'Drenagem de abscesso por dentro da boca', 'Draining an abscess from inside', 'drenagem intraoral'],
      ['82001022', 'Drenagem de abscesso por fora da boca', 'Draining an abscess from outside', 'drenagem extraoral'],
      ['85300063', 'Tratamento de abscesso na gengiva', 'Gum abscess treatment', 'abscesso periodontal'],
      ['85300080', 'Tratamento de gengiva inflamada sobre o siso', 'Treatment of inflamed gum over a wisdom tooth', 'pericoronarite'],
      ['85300071', 'Tratamento de gengivite grave', 'Severe gingivitis treatment', 'gengivite necrosante, gna, guna'],
    ],
  },
  {
    soughtAs: 'gengiva, cirurgia de gengiva, periodontia, sorriso gengival, gum surgery',
    documents: ['report'],
    variants: [
      ['82000921', 'Retirada de excesso de gengiva', 'Removal of excess gum', 'gengivectomia'],
      ['82000948', 'Plástica da gengiva', 'Gum reshaping', 'gengivoplastia, plástica gengival'],
      ['82000417', 'Cirurgia para limpar por baixo da gengiva', 'Gum flap surgery', 'cirurgia periodontal'],
      ['82000336', 'Cirurgia com abertura da gengiva', 'Flap surgery', 'cirurgia odontológica a retalho'],
      ['82000557', 'Retirada de gengiva atrás do último dente', 'Gum wedge removal', 'cunha proximal, cunha distal'],
      ['82001243', 'Membrana para regenerar osso e gengiva', 'Guided tissue regeneration', 'regeneração tecidual, rtg'],
    ],
  },
  {
    soughtAs: 'cirurgia, gengiva, periodontia',
    takesTooth: true,
    documents: ['xrayBefore'],
    variants: [
      ['82000212', 'Cirurgia de gengiva para expor mais o dente', 'Gum surgery to expose more tooth', 'aumento de coroa, aumento de coroa clínica'],
      ['82001685', 'Abertura de espaço entre as raízes', 'Opening a tunnel between roots', 'tunelização'],
    ],
  },
  {
    called: 'enxerto de gengiva, enxerto gengival, gum graft',
    soughtAs: 'gengiva retraída, retração, recessão, raiz exposta, periodontia',
    documents: ['report'],
    variants: [
      ['82000662', 'Enxerto de gengiva livre', 'Free gum graft'],
      ['82000646', 'Enxerto de gengiva com tecido conjuntivo', 'Connective tissue gum graft', 'enxerto conjuntivo'],
      ['82000689', 'Enxerto de gengiva vizinha', 'Pedicle gum graft', 'enxerto pediculado'],
    ],
  },
  {
    called: 'enxerto ósseo, enxerto de osso, bone graft',
    soughtAs: 'perda óssea, falta de osso',
    documents: ['report', 'xraysBeforeAndAfter'],
    variants: [
      ['82000620', 'Enxerto de osso industrializado', 'Processed bone graft', 'enxerto liofilizado'],
      ['82000581 82000603 82001669', 'Enxerto com osso do próprio paciente', "Graft of the patient's own bone", 'enxerto autógeno'],
      ['82001065 82001049 82001057', 'Enxerto de osso no seio maxilar', 'Sinus lift', 'levantamento de seio'],
      ['82000344', 'Enxerto com osso de doador', 'Donor bone graft', 'aloenxerto'],
      ['85500216', 'Plasma do próprio sangue para cicatrizar', 'Platelet-rich plasma', 'plasma rico em plaquetas, prp'],
    ],
  },
  {
    called: 'frenectomia, frenulectomia, frenotomia, frenulotomia',
    soughtAs: 'freio, frênulo, cirurgia, bebê',
    documents: ['report'],
    variants: [
      ['82000891', 'Cirurgia de língua presa', 'Tongue-tie surgery', 'frenectomia lingual, frenulectomia lingual'],
      ['82000913', 'Pique na língua presa', 'Tongue-tie snip', 'frenotomia lingual, frenulotomia lingual'],
      ['82000883', 'Retirada do freio do lábio', 'Lip-tie surgery', 'frenectomia labial, frenulectomia labial'],
      ['82000905', 'Pique no freio do lábio', 'Lip-tie snip', 'frenotomia labial, frenulotomia labial'],
    ],
  },
  {
    soughtAs: 'cirurgia, lesão na raiz, parendodôntica',
    takesTooth: true,
    documents: ['xraysBeforeAndAfter'],
    variants: [
      ['82000182 82000174 82000085 82000077 82000166 82000158', 'Cirurgia na ponta da raiz', 'Root tip surgery', 'apicetomia, apicectomia'],
      ['85200182', 'Curetagem na ponta da raiz', 'Root tip curettage', 'curetagem apical'],
      ['82000069 82000050', 'Retirada de uma das raízes', 'Removal of one root', 'amputação radicular, rizectomia'],
      ['82001073', 'Divisão do dente em partes', 'Sectioning a tooth', 'odontosecção, odonto secção, hemissecção'],
      ['82001464', 'Raiz mantida sob a gengiva', 'Burying a root', 'sepultamento radicular'],
      ['85300101', 'Puxar a raiz para aproveitá-la', 'Root extrusion', 'tracionamento de raiz residual'],
    ],
  },
  {
    soughtAs: 'dente que não nasce, dente preso, cirurgia',
    takesTooth: true,
    documents: ['xrayBefore'],
    variants: [
      ['82001707', 'Retirada de gengiva para o dente nascer', 'Removing gum so that a tooth comes in', 'ulectomia'],
      ['82001715', 'Corte na gengiva para o dente nascer', 'Cutting gum so that a tooth comes in', 'ulotomia'],
      ['82001502', 'Cirurgia para puxar dente incluso', 'Surgery to pull a buried tooth into place', 'tracionamento cirúrgico'],
    ],
  },
  {
    called: 'supranumerário, extranumerário',
    soughtAs: 'extração, exodontia, dente a mais',
    documents: ['xrayBefore'],
    variants: [
      ['82001740', 'Retirada de dente extra incluso', 'Removal of a buried extra tooth', 'exodontia de supranumerário incluso'],
      ['82001731', 'Retirada de dente extra semi-incluso', 'Removal of a partly buried extra tooth', 'exodontia de supranumerário semi-incluso'],
    ],
  },
  {
    soughtAs: 'depois da cirurgia, depois da extração, pós-operatório',
    variants: [
      ['82000506 82000026', 'Retorno depois de cirurgia', 'Visit after surgery', 'controle pós-operatório, tirar pontos, remoção de sutura'],
      ['82001499', 'Pontos em corte na boca ou no rosto', 'Stitches in the mouth or face', 'sutura de ferida'],
      ['82000468 82000484', 'Controle de sangramento', 'Stopping a bleed', 'hemorragia'],
      ['82001650', 'Tratamento de inflamação onde o dente foi tirado', 'Dry socket treatment', 'alveolite'],
      ['82001316 82001308', 'Retirada de dreno', 'Drain removal', 'remoção de dreno'],
      ['82001375', 'Retirada de tampão do nariz', 'Nasal pack removal', 'tamponamento nasal'],
      ['82001430', 'Retirada de fios ou parafusos', 'Removal of wires or screws', 'meios de fixação'],
      ['82000549', 'Tratamento com frio ou calor', 'Cold or heat therapy', 'crioterapia, termoterapia'],
      ['82001766', 'Placa de proteção depois de cirurgia', 'Surgical splint', 'placa de contenção cirúrgica'],
    ],
  },
  {
    soughtAs: 'biópsia, ferida, lesão, caroço, câncer de boca, estomatologia',
    documents: ['report'],
    variants: [
      ['82000280', 'Biópsia do maxilar', 'Upper jaw biopsy', 'biópsia de maxila'],
      ['81000138 81000154 81000111 81000170', 'Análise de biópsia em laboratório', 'Laboratory analysis of a sample', 'anatomopatológico, histopatológico'],
      ['82000441', 'Coleta de material de uma lesão', 'Swab of a lesion', 'coleta de raspado'],
      ['82001103 82001120', 'Coleta com agulha', 'Needle aspiration', 'punção aspirativa, paaf'],
    ],
  },
  {
    soughtAs: 'caroço, lesão, cirurgia, exérese, lump',
    documents: ['report'],
    variants: [
      ['82000794', 'Retirada de bolha no lábio', 'Removal of a lip cyst', 'mucocele'],
      ['82000808', 'Retirada de bolha embaixo da língua', 'Removal of a cyst under the tongue', 'rânula'],
      ['82000786', 'Retirada de cisto', 'Cyst removal', 'exérese de cisto, remoção de cisto'],
      ['82001758', 'Esvaziamento de cisto', 'Draining a cyst', 'marsupialização'],
      ['82000778', 'Retirada de pedra da glândula salivar', 'Salivary stone removal', 'cálculo salivar, sialolito'],
      ['82000743', 'Retirada de caroço de gordura', 'Removal of a fatty lump', 'lipoma'],
      ['82001553 82001588', 'Retirada de tecido que cresceu demais', 'Removal of overgrown tissue', 'hiperplasia'],
      ['82001618 82001596 82001634', 'Retirada de tumor benigno', 'Benign tumour removal', 'tumor benigno'],
      ['82001367', 'Retirada de tumor feito de dente', 'Odontoma removal', 'odontoma'],
      ['82000522', 'Congelamento de tumor', 'Freezing a tumour', 'criocirurgia'],
    ],
  },
  {
    soughtAs: 'cirurgia, bucomaxilo',
    documents: ['report'],
    variants: [
      ['82000034', 'Acerto do osso onde havia dentes', 'Smoothing the bone ridge', 'alveoloplastia, regularização de rebordo'],
      ['82000395', 'Retirada de osso saliente no céu da boca', 'Removal of a bony lump on the palate', 'torus palatino'],
      ['82000387 82000360', 'Retirada de osso saliente na mandíbula', 'Removal of a bony lump on the lower jaw', 'torus mandibular'],
      ['82000352', 'Retirada de osso saliente no maxilar', 'Removal of a bony lump on the upper jaw', 'exostose'],
      ['82000190', 'Mais espaço entre lábio e gengiva', 'Deepening the space between lip and gum', 'aprofundamento de vestíbulo'],
      ['82000298 82000301 82001545', 'Soltura de pregas da bochecha', 'Release of cheek bands', 'brida, bridectomia, bridotomia'],
      ['82001529 82001510', 'Fechamento de abertura entre boca e nariz ou seio da face', 'Closing an opening to the nose or sinus', 'fístula buco sinusal, fístula buco nasal'],
      ['82001413 82001391', 'Retirada de objeto preso na boca ou no rosto', 'Removal of a foreign body', 'retirada de corpo estranho'],
      ['82001189 82001170', 'Tratamento de fratura no osso dos dentes', 'Setting a broken tooth socket', 'redução de fratura'],
    ],
  },
  {
    soughtAs: 'atm, dtm, mandíbula travada, queixo caído, estalo, dor na mandíbula, jaw pain',
    documents: ['report'],
    variants: [
      ['82001197 82001642', 'Tratamento de mandíbula deslocada', 'Dislocated jaw treatment', 'luxação de atm'],
      ['82001219 82001235', 'Reabilitação dos movimentos da boca', 'Jaw rehabilitation'],
    ],
  },
];
