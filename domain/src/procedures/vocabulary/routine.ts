import type { Family } from './family';

// prettier-ignore
export const ROUTINE_CARE: Family[] = [
  {
    called: 'consulta, atendimento, appointment',
    soughtAs: 'dentista, exame, visita, revisão, orçamento, dentist',
    variants: [
      ['81000030', 'Consulta', 'Check-up', 'consulta, consulta de rotina, consulta de retorno, checkup, check up'],
      ['81000065', 'Primeira consulta', 'First visit', 'consulta inicial, avaliação inicial, avaliação odontológica, consulta de avaliação, exame clínico'],
      ['81000189', 'Plano de tratamento', 'Treatment plan', 'diagnóstico e planejamento'],
      ['81000073', 'Consulta de auditoria', 'Audit visit', 'perícia odontológica'],
    ],
  },
  {
    called: 'urgência, emergência, pronto socorro, pronto atendimento, emergency',
    soughtAs: 'dor, dor de dente, dente doendo, dente quebrado, inchaço, rosto inchado, pancada, trauma, toothache, pain',
    variants: [
      ['81000049', 'Consulta de urgência', 'Urgent visit', 'urgência, emergência, consulta de emergência'],
      ['81000057', 'Consulta de urgência 24 horas', '24-hour urgent visit', 'urgência 24h, urgência 24 hs, urgência noturna, plantão odontológico'],
    ],
  },
  {
    soughtAs: 'tártaro, placa, mancha, prevenção, higiene, dente sujo',
    variants: [
      ['84000198', 'Limpeza', 'Cleaning', 'profilaxia, profi, limpeza dental, limpeza dentária, polimento coronário, jato de bicarbonato'],
    ],
  },
  {
    called: 'obturação, restauração, rest, restaur, obturar, restaurar, filling',
    soughtAs: 'cárie, dente cariado, buraco no dente, dente furado, dente quebrado, dente lascado, massinha, dentística, cavity, decay',
    takesTooth: true,
    variants: [
      ['85100196', 'Obturação de resina, 1 face', 'Resin filling, 1 surface', 'resina 1 face'],
      ['85100200', 'Obturação de resina, 2 faces', 'Resin filling, 2 surfaces', 'resina 2 faces'],
      ['85100218', 'Obturação de resina, 3 faces', 'Resin filling, 3 surfaces', 'resina 3 faces'],
      ['85100226', 'Obturação de resina, 4 faces', 'Resin filling, 4 surfaces', 'resina 4 faces'],
      ['85100137', 'Obturação de ionômero, 1 face', 'Glass ionomer filling, 1 surface', 'civ 1 face'],
      ['85100145', 'Obturação de ionômero, 2 faces', 'Glass ionomer filling, 2 surfaces', 'civ 2 faces'],
      ['85100153', 'Obturação de ionômero, 3 faces', 'Glass ionomer filling, 3 surfaces', 'civ 3 faces'],
      ['85100161', 'Obturação de ionômero, 4 faces', 'Glass ionomer filling, 4 surfaces', 'civ 4 faces'],
      ['85100099', 'Obturação de amálgama, 1 face', 'Amalgam filling, 1 surface'],
      ['85100102', 'Obturação de amálgama, 2 faces', 'Amalgam filling, 2 surfaces'],
      ['85100110', 'Obturação de amálgama, 3 faces', 'Amalgam filling, 3 surfaces'],
      ['85100129', 'Obturação de amálgama, 4 faces', 'Amalgam filling, 4 surfaces'],
      ['85200085', 'Obturação provisória', 'Temporary filling', 'restauração provisória, restauração temporária, tratamento expectante'],
      ['85100080', 'Obturação sem motor', 'Filling without the drill', 'restauração atraumática permanente'],
      ['83000135', 'Obturação sem motor em dente de leite', 'Milk tooth filling without the drill', 'restauração atraumática decíduo'],
    ],
  },
  {
    called: 'raio x, radiografia, x ray',
    soughtAs: 'chapa, exame de imagem, radiologia',
    documents: ['xray'],
    variants: [
      ['81000421', 'Raio X pequeno, de um dente', 'X-ray of one tooth', 'periapical'],
      ['81000405', 'Raio X panorâmico', 'Panoramic X-ray', 'panorâmica, ortopantomografia, raio x da boca toda'],
      ['81000375', 'Raio X entre os dentes', 'Bitewing X-ray', 'interproximal, bite wing, bitewing'],
      ['81000294', 'Raio X de todos os dentes, um a um', 'Full-mouth X-ray series', 'levantamento radiográfico, levantamento periapical, periapical completo'],
      ['81000383', 'Raio X oclusal', 'Occlusal X-ray'],
      ['81000413', 'Raio X panorâmico com traçado', 'Panoramic X-ray with tracing', 'panorâmica com traçado, panorâmica para implante'],
      ['81000472', 'Raio X de perfil', 'Side X-ray of the head', 'telerradiografia'],
      ['81000480', 'Raio X de perfil com traçado', 'Side X-ray of the head with tracing', 'telerradiografia com traçado, telerradiografia com traçado cefalométrico'],
      ['81000340', 'Raio X da articulação da mandíbula (ATM)', 'X-ray of the jaw joint'],
      ['81000324 81000430', 'Raio X frontal da cabeça', 'Front X-ray of the head'],
      ['81000561', 'Raio X lateral da mandíbula', 'Side X-ray of the jaw'],
      ['81000367', 'Raio X de mão e punho', 'Hand and wrist X-ray', 'carpal, idade óssea'],
      ['81000570', 'Raio X de localização', 'Locating X-ray', 'localização radiográfica'],
    ],
  },
  {
    called: 'canal, tratamento de canal, endodontia, endo, tratamento endodôntico, root canal',
    soughtAs: 'dor, dor de dente, dente doendo, dente latejando, nervo, matar o nervo, dente inflamado, infecção, toothache',
    takesTooth: true,
    documents: ['xraysBeforeAndAfter'],
    variants: [
      ['85200166', 'Canal em dente de 1 raiz', 'Root canal, 1 root', 'canal unirradicular, endodôntico unirradicular, canal 1 conduto'],
      ['85200140', 'Canal em dente de 2 raízes', 'Root canal, 2 roots', 'canal birradicular, endodôntico birradicular, canal 2 condutos'],
      ['85200158', 'Canal em dente de 3 ou mais raízes', 'Root canal, 3 or more roots', 'canal multirradicular, endodôntico multirradicular, canal trirradicular, canal 3 condutos, canal de molar'],
      ['83000151', 'Canal em dente de leite', 'Root canal in a milk tooth', 'endodôntico decíduo, canal infantil'],
      ['85200131', 'Canal em raiz ainda em formação', 'Root canal in an unfinished root', 'rizogênese incompleta, apicificação'],
    ],
  },
  {
    called: 'extração, exodontia, exo, extrair, arrancar, extraction',
    soughtAs: 'tirar dente, remover dente, cirurgia, dente podre, pull a tooth',
    takesTooth: true,
    variants: [
      ['82000875', 'Extração simples', 'Simple extraction', 'exodontia simples, exodontia de permanente, siso já nascido'],
      ['83000089', 'Extração de dente de leite', 'Milk tooth extraction', 'exodontia de decíduo, exodontia simples de decíduo, extração simples de dente de leite, extração infantil'],
      ['82000859', 'Extração de resto de raiz', 'Extraction of a leftover root', 'raiz residual, resto radicular, caco de dente'],
      ['82000816', 'Extração com corte na gengiva', 'Surgical extraction', 'exodontia a retalho'],
      ['82000832', 'Extração a pedido do ortodontista ou protesista', 'Extraction to make room', 'exodontia por indicação ortodôntica, exodontia por indicação protética'],
    ],
  },
  {
    called: 'siso, dente do juízo, terceiro molar, wisdom tooth, extração, exodontia',
    soughtAs: 'tirar siso, arrancar siso, extrair siso, cirurgia, dente deitado, dente impactado, dente preso',
    takesTooth: true,
    documents: ['xrayBefore'],
    variants: [
      ['82001286', 'Extração de siso ou outro dente incluso', 'Extraction of a buried or wisdom tooth', 'remoção de incluso'],
      ['82001294', 'Extração de siso ou outro dente semi-incluso', 'Extraction of a partly buried or wisdom tooth', 'remoção de semi-incluso'],
    ],
  },
  {
    called: 'flúor, fluoretação, fluoride',
    soughtAs: 'prevenção, prevenir cárie, criança',
    variants: [
      ['84000090', 'Aplicação de flúor', 'Fluoride application', 'flúor, atf, fluorterapia'],
      ['84000112', 'Verniz de flúor', 'Fluoride varnish', 'verniz fluoretado'],
      ['84000201', 'Reforço do esmalte', 'Enamel strengthening', 'remineralização, mancha branca'],
    ],
  },
  {
    called: 'raspagem, scaling',
    soughtAs: 'limpeza, tártaro, gengiva, gengiva sangrando, gengiva inflamada, sangramento, gengivite, periodontite, periodontia, perio, piorreia, mau hálito, bleeding gums',
    variants: [
      ['85300047', 'Raspagem de tártaro', 'Tartar removal', 'raspagem supragengival, raspagem supra, remoção de tártaro, tartarectomia'],
      ['85300039', 'Raspagem por baixo da gengiva', 'Deep cleaning below the gum', 'raspagem subgengival, raspagem sub, alisamento radicular, limpeza profunda'],
      ['85300098', 'Manutenção do tratamento da gengiva', 'Gum care follow-up', 'manutenção periodontal'],
    ],
  },
  {
    called: 'selante, sealant',
    soughtAs: 'prevenção, prevenir cárie, criança, selar',
    takesTooth: true,
    variants: [
      ['84000074', 'Selante', 'Sealant', 'selante de fóssulas e fissuras'],
      ['84000058', 'Selante com desgaste', 'Sealant with drilling', 'selante invasivo'],
    ],
  },
  {
    called: 'retratamento, retratamento de canal, retratamento endodôntico, refazer canal, retreatment',
    soughtAs: 'endodontia, canal infeccionado',
    takesTooth: true,
    documents: ['xraysBeforeAndAfter'],
    variants: [
      ['85200115', 'Refazer canal em dente de 1 raiz', 'Redo a root canal, 1 root', 'retratamento unirradicular'],
      ['85200093', 'Refazer canal em dente de 2 raízes', 'Redo a root canal, 2 roots', 'retratamento birradicular'],
      ['85200107', 'Refazer canal em dente de 3 ou mais raízes', 'Redo a root canal, 3 or more roots', 'retratamento multirradicular, retratamento de molar'],
    ],
  },
  {
    soughtAs: 'canal, endodontia, dor, dor de dente, polpa',
    takesTooth: true,
    variants: [
      ['85200034', 'Retirada do nervo do dente', 'Nerve removal', 'pulpectomia'],
      ['85200042', 'Retirada de parte do nervo', 'Partial nerve removal', 'pulpotomia'],
      ['83000127', 'Retirada de parte do nervo em dente de leite', 'Partial nerve removal in a milk tooth', 'pulpotomia em decíduo, pulpotomia em dente de leite'],
      ['85100056', 'Curativo entre sessões de canal', 'Dressing between root canal visits', 'curativo de demora, medicação intracanal'],
      ['85200174', 'Curativo de urgência no canal', 'Urgent root canal dressing', 'curativo endodôntico de urgência'],
      ['85100013', 'Proteção do nervo exposto', 'Pulp capping', 'capeamento pulpar, capeamento direto'],
      ['85200123', 'Reparo de raiz perfurada', 'Repair of a perforated root', 'perfuração endodôntica, tratamento de perfuração endodôntica'],
      ['85200050', 'Retirada de objeto preso no canal', 'Removal of an object from a root', 'corpo estranho intracanal, lima fraturada'],
      ['85200069', 'Retirada do material antigo do canal', 'Removal of old root filler', 'remoção de material obturador, desobturação'],
    ],
  },
  {
    soughtAs: 'dente quebrado, quebrou, dente lascado, pancada, queda, trauma, acidente, broken tooth',
    takesTooth: true,
    variants: [
      ['85100048', 'Colagem de dente quebrado', 'Gluing a broken tooth', 'colagem de fragmento'],
      ['82001251', 'Recolocação de dente que saiu inteiro', 'Putting back a knocked-out tooth', 'reimplante, avulsão, dente caiu'],
      ['85300020', 'Fixação de dente mole', 'Splinting a loose tooth', 'imobilização dentária, esplintagem'],
      ['85000787', 'Fixação de dente de leite mole', 'Splinting a loose milk tooth', 'imobilização dentária em decíduo'],
    ],
  },
  {
    called: 'clareamento, branqueamento, clarear, whitening',
    soughtAs: 'dente amarelo, dente escuro, dente branco, mancha, estética',
    variants: [
      ['85100030', 'Clareamento no consultório', 'Whitening at the clinic', 'clareamento a laser'],
      ['85100021', 'Clareamento em casa', 'Whitening at home', 'clareamento caseiro'],
      ['85100072', 'Moldeira de clareamento', 'Whitening tray', 'placa de acetato para clareamento caseiro'],
      ['81000090', 'Consulta para clareamento caseiro', 'Visit for home whitening'],
    ],
  },
  {
    soughtAs: 'dente escuro, mancha, estética',
    takesTooth: true,
    variants: [
      ['85200018', 'Clareamento interno de um dente', 'Internal whitening of one tooth', 'clareamento de desvitalizado'],
      ['85100234', 'Remoção de manchas do esmalte', 'Enamel stain removal', 'microabrasão, fluorose'],
    ],
  },
  {
    called: 'dessensibilização, dessensibilizante',
    soughtAs: 'dente sensível, dor com gelado, choque no dente, sensitive teeth',
    variants: [['85300012 85100269', 'Tratamento de sensibilidade', 'Sensitivity treatment']],
  },
  {
    soughtAs: 'prevenção, higiene',
    variants: [
      ['84000163', 'Controle de placa bacteriana', 'Plaque control', 'controle de biofilme, evidenciação de placa'],
      ['84000139', 'Orientação de escovação', 'Brushing lesson', 'orientação de higiene, ohb, atividade educativa, fio dental'],
      ['84000171', 'Acompanhamento de cárie no início', 'Watching early decay', 'cárie incipiente'],
      ['84000031', 'Produto para frear a cárie', 'Decay-arresting agent', 'cariostático'],
      ['85300055', 'Acerto de pontos que juntam placa', 'Smoothing spots that trap plaque', 'fatores de retenção'],
      ['85100242', 'Preparo da boca antes do tratamento', 'Preparing the mouth for treatment', 'adequação do meio'],
    ],
  },
  {
    soughtAs: 'criança, bebê, infantil, odontopediatria, medo de dentista, child',
    variants: [
      ['81000014', 'Sessão para a criança se acostumar ao dentista', 'Getting a child used to the dentist', 'condicionamento'],
      ['87000024', 'Orientação para pais e cuidadores', 'Guidance for parents and carers', 'atividade educativa para pais'],
      ['82000700', 'Apoio para manter o paciente parado', 'Keeping a patient still', 'estabilização protetora, contenção física'],
    ],
  },
  {
    soughtAs: 'pne, pcd, deficiência, autismo, paciente especial',
    variants: [
      ['87000032', 'Adaptação ao dentista, necessidades especiais', 'Getting used to the dentist, special needs', 'condicionamento necessidades especiais'],
      ['87000016', 'Orientação para cuidadores, necessidades especiais', 'Guidance for carers, special needs'],
      ['87000148', 'Apoio para manter o paciente parado, necessidades especiais', 'Keeping a patient still, special needs'],
    ],
  },
  {
    called: 'sedação, sedation',
    soughtAs: 'medo de dentista, ansiedade, anestesia, dormir, calmante',
    documents: ['report'],
    variants: [
      ['82001448', 'Sedação com gás', 'Sedation with gas', 'óxido nitroso, gás do riso'],
      ['82001456', 'Sedação com remédio', 'Sedation with medicine', 'sedação medicamentosa'],
      ['87000164', 'Sedação com gás, necessidades especiais', 'Sedation with gas, special needs', 'óxido nitroso necessidades especiais'],
      ['87000180', 'Sedação com remédio, necessidades especiais', 'Sedation with medicine, special needs', 'sedação medicamentosa necessidades especiais'],
    ],
  },
  {
    called: 'tomografia, tomo, ct scan',
    soughtAs: 'exame de imagem, radiologia, tc',
    documents: ['report'],
    variants: [
      ['81000510', 'Tomografia em 3D', '3D scan', 'cone beam, feixe cônico, tomografia computadorizada'],
      ['81000529', 'Tomografia convencional', 'Conventional tomography'],
    ],
  },
  {
    soughtAs: 'estomatologia, boca',
    variants: [
      ['81000219', 'Tratamento de mau hálito', 'Bad breath treatment', 'halitose, mau hálito, bafo'],
      ['81000197', 'Tratamento de herpes e feridas na boca', 'Mouth herpes treatment', 'estomatite herpética'],
      ['81000200', 'Tratamento de sapinho', 'Oral thrush treatment', 'candidose, candidíase'],
      ['81000235', 'Tratamento de boca seca', 'Dry mouth treatment', 'xerostomia'],
      ['81000545', 'Tratamento de boca que não abre', 'Lockjaw treatment', 'trismo'],
    ],
  },
  {
    soughtAs: 'exame de laboratório',
    variants: [
      ['84000252 84000228 84000236', 'Teste de saliva', 'Saliva test', 'teste salivar'],
      ['81000260', 'Exame de laboratório', 'Laboratory test'],
    ],
  },
  {
    called: 'laserterapia, aplicação de laser',
    soughtAs: 'afta, cicatrização',
    variants: [
      ['85100250', 'Laser terapêutico', 'Laser therapy'],
      ['82001723', 'Laser depois de cirurgia', 'Laser after surgery', 'laser pós cirúrgico'],
    ],
  },
];
