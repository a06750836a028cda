import { SEARCH_RADIUS_KM } from '@dental/domain/rules/limits';
import { localized } from '@dental/domain/text/language';
import { inDeviceLanguage } from './language';

const withComma = (value: number) => value.toFixed(1).replace('.', ',');

export const NETWORK_WORDS = inDeviceLanguage(
  localized(
    {
      eyebrow: 'Rede credenciada',
      title: 'Buscar dentista',
      name: 'Nome do dentista ou clínica',
      where: 'Onde buscar',
      place: 'Cidade ou CEP',
      placeExample: 'Campinas, SP ou 04022-020',
      nearMe: 'Perto de mim',
      radius: `Até ${SEARCH_RADIUS_KM} km de você, em ordem de`,
      positionFault: {
        denied: 'Sem permissão para usar sua localização.',
        unavailable: 'A localização está desligada ou sem sinal.',
        slow: 'Sua localização está demorando.',
      },
      usingHome: (city: string) => `Mostrando a cidade do seu perfil: ${city}.`,
      noHome: 'Seu perfil não tem cidade, então mostramos toda a rede.',
      showingCity: (city: string) => `Mostrando resultados de ${city}.`,
      closestIn: (city: string) =>
        `O CEP mais próximo com resultado fica em ${city}. Confira se é a cidade que você procura.`,
      otherCity: 'Outra cidade',
      whichCity: 'Qual cidade você procura?',
      specialty: 'Especialidade',
      anySpecialty: 'Todas as especialidades',
      sort: { distance: 'Distância', name: 'Nome' },
      empty: 'Nenhum prestador credenciado encontrado',
      emptyHint: 'Amplie a busca: tire um filtro ou tente uma cidade vizinha.',
      clearFilters: 'Limpar nome e especialidade',
      searchEverywhere: 'Buscar em toda a rede',
      type: { dentist: 'Dentista', clinic: 'Clínica' },
      distance: (km: number) => `${withComma(km)} km`,
      address: 'Endereço',
      specialties: 'Especialidades',
      inactive: 'Este prestador não faz mais parte da rede credenciada.',
    },
    {
      eyebrow: 'Accredited network',
      title: 'Find provider',
      name: 'Dentist or clinic name',
      where: 'Where to search',
      place: 'City or CEP',
      placeExample: 'Campinas, SP or 04022-020',
      nearMe: 'Near me',
      radius: `Within ${SEARCH_RADIUS_KM} km of you, sorted by`,
      positionFault: {
        denied: 'No permission to use your location.',
        unavailable: 'Location is off or has no signal.',
        slow: 'Your location is taking a while.',
      },
      usingHome: (city) => `Showing your profile's city: ${city}.`,
      noHome: 'Your profile has no city, so this is the whole network.',
      showingCity: (city) => `Showing results for ${city}.`,
      closestIn: (city) =>
        `The closest CEP with a result is in ${city}. Check that this is the city you want.`,
      otherCity: 'Another city',
      whichCity: 'Which city do you mean?',
      specialty: 'Specialty',
      anySpecialty: 'All specialties',
      sort: { distance: 'Distance', name: 'Name' },
      empty: 'No accredited provider found',
      emptyHint: 'Widen the search: remove a filter or try a nearby city.',
      clearFilters: 'Clear name and specialty',
      searchEverywhere: 'Search the whole network',
      type: { dentist: 'Dentist', clinic: 'Clinic' },
      distance: (km) => `${km.toFixed(1)} km`,
      address: 'Address',
      specialties: 'Specialties',
      inactive: 'This provider is no longer in the accredited network.',
    },
  ),
);

export const RATING_WORDS = inDeviceLanguage(
  localized(
    {
      title: 'Avaliação',
      average: withComma,
      count: (count: number) => `${count} ${count === 1 ? 'avaliação' : 'avaliações'}`,
      none: 'Sem avaliações',
      stars: (stars: number) => `${stars} ${stars === 1 ? 'estrela' : 'estrelas'}`,
      yours: 'Sua avaliação',
      rate: 'Avaliar',
      editHint: 'Avaliar de novo substitui a sua nota.',
      notYet: 'Você poderá avaliar depois de concluir um tratamento aqui.',
      patientOnly: (name: string) =>
        `O tratamento concluído aqui é de ${name}. Só o próprio paciente avalia, entrando com o CPF dele.`,
      notCounted:
        'Sua avaliação não conta na média, porque seu tratamento aqui não consta mais como concluído.',
      question: 'Como foi o atendimento?',
      pickStars: 'Toque em uma estrela.',
      comment: 'Comentário (opcional)',
      length: (used: number, max: number) => `${used} de ${max} caracteres`,
      send: 'Enviar avaliação',
    },
    {
      title: 'Rating',
      average: (value) => value.toFixed(1),
      count: (count) => `${count} ${count === 1 ? 'rating' : 'ratings'}`,
      none: 'No ratings',
      stars: (stars) => `${stars} ${stars === 1 ? 'star' : 'stars'}`,
      yours: 'Your rating',
      rate: 'Rate',
      editHint: 'Rating again replaces your rating.',
      notYet: 'You can rate once you have completed a treatment here.',
      patientOnly: (name) =>
        `The treatment completed here was for ${name}. Only the patient can rate, signed in with their own CPF.`,
      notCounted:
        'Your rating does not count in the average, as your treatment here is no longer listed as completed.',
      question: 'How was your visit?',
      pickStars: 'Tap a star.',
      comment: 'Comment (optional)',
      length: (used, max) => `${used} of ${max} characters`,
      send: 'Submit rating',
    },
  ),
);
