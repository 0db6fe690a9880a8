import type { Messages } from '../messages';

export const home: Messages['home'] = {
  greeting: {
    morning: 'Bonjour',
    lateMorning: 'Bonjour',
    afternoon: 'Bonjour',
    evening: 'Bonsoir',
    night: 'Place à la détente',
  },
  situation: {
    morning: 'Matin',
    deskBreak: 'Pause bureau',
    beforeBed: 'Au coucher',
  },
  recommendedCourses: 'Séances recommandées',
  noRecommendations:
    'Toutes les étapes des séances de ce moment de la journée sont bloquées. Débloquez quelques exercices pour obtenir des suggestions.',
  skippedStepCount: {
    one: '%{count} étape ignorée',
    other: '%{count} étapes ignorées',
  },
  continue: {
    action: 'Reprendre',
    discard: 'Ne pas reprendre',
    progress: 'Étape %{stepNumber} sur %{stepCount} · reste %{time}',
  },
  feeling: {
    question: 'Comment allez-vous aujourd’hui ?',
    label: {
      stiff: 'Raideurs',
      tired: 'Fatigue',
      stressed: 'Stress',
      achy: 'Douleurs',
      lively: 'En forme',
    },
    title: {
      stiff: 'Pour vous délier',
      tired: 'Pour les jours de fatigue',
      stressed: 'Pour vous apaiser',
      achy: 'En douceur, en cas de douleurs',
      lively: 'Pour vous dépenser',
    },
    reason: {
      stiff: 'Étapes de mobilité ou d’étirement : %{matched} sur %{total}',
      tired: 'Étapes sans effort, sur chaise ou au sol : %{matched} sur %{total}',
      stressed: 'Étapes lentes et apaisantes : %{matched} sur %{total}',
      achy: 'Toutes les étapes sont faciles et à faible impact',
      lively: 'Étapes de cardio ou de renforcement : %{matched} sur %{total}',
    },
    worksArea: '%{area} : zone ciblée dans %{matched} des %{total} étapes',
    sparesArea: '%{area} : aucune étape ne surcharge cette zone',
    loadsArea: '%{area} : prudence dans %{matched} des %{total} étapes',
    seekCare:
      'Arrêtez si la douleur est vive, s’étend ou s’aggrave. Consultez si elle suit une blessure, persiste ou s’accompagne d’un engourdissement ou d’un gonflement.',
    bodyArea: 'Zone du corps',
    soreArea: 'Où avez-vous mal ?',
    anyArea: 'Tout le corps',
    time: 'Durée',
    anyTime: 'Peu importe',
    upTo: '%{duration} max.',
    noRefinedMatch:
      'Aucune séance disponible ne correspond à cette zone et à cette durée. Prévoyez plus de temps ou choisissez une autre zone.',
    allBlocked: 'Les étapes qui vous conviendraient sont toutes bloquées.',
    showExercises: 'Voir les exercices adaptés',
  },
  recentlyDone: 'Activité récente',
  noSessionsTitle: 'Rien pour l’instant',
  noSessionsMessage: 'Trois minutes suffisent pour commencer. Vos séances s’afficheront ici.',
};
