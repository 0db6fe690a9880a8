import type { Messages } from '../messages';

export const home: Messages['home'] = {
  greeting: {
    morning: 'Buenos días',
    lateMorning: 'Buenos días',
    afternoon: 'Buenas tardes',
    evening: 'Buenas tardes',
    night: 'Buenas noches',
  },
  situation: {
    morning: 'Al despertar',
    deskBreak: 'En la oficina',
    beforeBed: 'Al acostarte',
  },
  recommendedCourses: 'Rutinas recomendadas',
  noRecommendations:
    'Todos los pasos de las rutinas para esta hora están bloqueados. Desbloquea algunos ejercicios para ver sugerencias.',
  skippedStepCount: {
    one: '%{count} paso omitido',
    other: '%{count} pasos omitidos',
  },
  continue: {
    action: 'Continuar',
    discard: 'No continuar',
    progress: 'Paso %{stepNumber} de %{stepCount} · quedan %{time}',
  },
  feeling: {
    question: '¿Cómo te sientes hoy?',
    label: {
      stiff: 'Con rigidez',
      tired: 'Sin energía',
      stressed: 'Con estrés',
      achy: 'Con molestias',
      lively: 'Con ganas',
    },
    title: {
      stiff: 'Para soltar el cuerpo',
      tired: 'Para días sin energía',
      stressed: 'Para calmarte',
      achy: 'Suave para días con molestias',
      lively: 'Para aprovechar la energía',
    },
    reason: {
      stiff: 'Movilidad o estiramiento en %{matched} de %{total} pasos',
      tired: 'Sin esfuerzo, en silla o en el suelo, en %{matched} de %{total} pasos',
      stressed: 'Ritmo lento y relajante en %{matched} de %{total} pasos',
      achy: 'Todos los pasos son fáciles y de bajo impacto',
      lively: 'Cardio o fuerza en %{matched} de %{total} pasos',
    },
    worksArea: '%{area}: se trabaja en %{matched} de %{total} pasos',
    sparesArea: '%{area}: ningún paso carga esta zona',
    loadsArea: '%{area}: ten cuidado en %{matched} de %{total} pasos',
    seekCare:
      'Para si el dolor es agudo, se extiende o empeora. Busca atención médica si aparece tras una lesión, no cede o viene con entumecimiento o hinchazón.',
    bodyArea: 'Zona del cuerpo',
    soreArea: '¿Dónde te molesta?',
    anyArea: 'Todo el cuerpo',
    time: 'Tiempo',
    anyTime: 'Sin límite',
    upTo: 'Hasta %{duration}',
    noRefinedMatch: 'Ninguna rutina disponible encaja con esta zona y este tiempo. Elige más tiempo u otra zona.',
    allBlocked: 'Todos los pasos que te irían bien están bloqueados.',
    showExercises: 'Ver ejercicios adecuados',
  },
  recentlyDone: 'Actividad reciente',
  noSessionsTitle: 'Aún no hay nada',
  noSessionsMessage: 'Tres minutos bastan para empezar. Lo que hagas aparecerá aquí.',
};
